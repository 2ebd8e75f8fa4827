import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconLine } from '../../components/IconLine';
import { ListRow, RowGroup } from '../../components/ListRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { spacing } from '../../theme';

export const MAX_FILE_MEGABYTES = 20;

const LINKEDIN_EXPORT_URL = 'https://www.linkedin.com/mypreferences/d/download-my-data';
const LINKEDIN_STEPS = [
  'In LinkedIn’s settings, open Data privacy and ask for a copy of your data.',
  'Download the ZIP when LinkedIn emails you.',
  'Choose it here. There’s no need to unzip it.',
];

function openLinkedIn(): void {
  Linking.openURL(LINKEDIN_EXPORT_URL).catch(() => showToast({ tone: 'error', title: 'Couldn’t open your browser' }));
}

export function ImportSources({
  error,
  isBusy,
  onChooseFile,
}: {
  error?: string;
  isBusy: boolean;
  onChooseFile: () => void;
}): ReactElement {
  return (
    <ScrollScreen
      footer={
        <>
          {!!error && <Banner tone="red" icon="alert-circle-outline" message={error} />}
          <Button
            icon="document-attach-outline"
            label={isBusy ? 'Reading your file' : 'Choose file'}
            isBusy={isBusy}
            onPress={onChooseFile}
          />
        </>
      }
    >
      <View style={styles.introduction}>
        <Text role="heading" variant="heading">
          Skip the typing
        </Text>
        <Text color="muted">Bring in your jobs, education and skills. You check everything before it’s saved.</Text>
      </View>
      <Card style={styles.linkedIn}>
        <ListRow icon="logo-linkedin" title="LinkedIn export" subtitle="A ZIP file of your profile data" />
        {LINKEDIN_STEPS.map((step, index) => (
          <View key={step} style={styles.step}>
            <View style={styles.stepNumber}>
              <Badge label={String(index + 1)} />
            </View>
            <Text style={styles.stepText}>{step}</Text>
          </View>
        ))}
        <Button variant="tonal" size="small" icon="open-outline" label="Get my LinkedIn data" onPress={openLinkedIn} />
      </Card>
      <RowGroup>
        <ListRow
          icon="code-slash"
          tone="violet"
          title="JSON Resume"
          subtitle="A .json file, which many CV builders export"
        />
      </RowGroup>
      <IconLine
        icon="lock-closed-outline"
        text={`We don’t keep the file or read your messages and contacts. Files can be up to ${MAX_FILE_MEGABYTES} MB (50 MB unzipped).`}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
  linkedIn: { paddingTop: spacing.xs },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.gap },
  stepNumber: { minWidth: 34, alignItems: 'center' },
  stepText: { flex: 1 },
});
