import type { ApplicationDetail } from '@jobfinch/core/api';
import { formatInstantDate } from '@jobfinch/core/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ApplicationLoader } from './ApplicationLoader';
import { Card } from '../../components/Card';
import { IconLine } from '../../components/IconLine';
import { LetterText } from '../../components/LetterText';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { CvDocumentView } from '../cvPreview/CvDocumentView';

function SentCaption({ application }: { application: ApplicationDetail }): ReactElement {
  const date = formatInstantDate(application.createdAt);
  return (
    <IconLine
      icon="paper-plane-outline"
      text={`As sent to ${application.job.company.name} on ${date}. Later edits don’t change it.`}
    />
  );
}

export function SentCvScreen({ route }: RootScreenProps<'SentCv'>): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <ApplicationLoader applicationId={route.params.applicationId}>
      {(application) => (
        <View style={[styles.screen, { paddingBottom: bottomInset }]}>
          <View style={styles.caption}>
            <SentCaption application={application} />
          </View>
          <CvDocumentView cv={application.cvSnapshot} />
        </View>
      )}
    </ApplicationLoader>
  );
}

export function SentLetterScreen({ route }: RootScreenProps<'SentLetter'>): ReactElement {
  return (
    <ApplicationLoader applicationId={route.params.applicationId}>
      {(application) => (
        <ScrollScreen>
          <SentCaption application={application} />
          <SectionHeader title={application.coverLetterTitle ?? 'Cover letter'} />
          <Card>
            {application.coverLetterSnapshot ? (
              <LetterText html={application.coverLetterSnapshot} />
            ) : (
              <Text color="muted">This letter was empty.</Text>
            )}
          </Card>
        </ScrollScreen>
      )}
    </ApplicationLoader>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  caption: { paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
});
