import type { Cv } from '@jobfinch/core/api';
import { isCvEmpty } from '@jobfinch/core/cv';
import { CV_TEMPLATES } from '@jobfinch/core/cvDocument';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CvDocumentView } from './CvDocumentView';
import { SharePdfButton } from './SharePdfButton';
import { CreateCvPrompt } from '../../components/CreateCvPrompt';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { setCvTemplate, useCvTemplateStore } from '../../stores/cvTemplate';
import { spacing } from '../../theme';
import { CvLoader } from '../cv/CvLoader';

export function CvPreviewScreen(): ReactElement {
  return <CvLoader>{(cv) => <CvPreview cv={cv} />}</CvLoader>;
}

function CvPreview({ cv }: { cv: Cv }): ReactElement {
  const template = useCvTemplateStore((state) => state.template);
  if (isCvEmpty(cv)) {
    return (
      <ScrollScreen>
        <CreateCvPrompt />
      </ScrollScreen>
    );
  }
  return (
    <>
      <View style={styles.templates}>
        <SegmentedControl
          role="radio"
          label="Template"
          options={CV_TEMPLATES}
          value={template}
          onChange={setCvTemplate}
        />
      </View>
      <CvDocumentView cv={cv} />
      <ScreenFooter>
        <SharePdfButton cv={cv} template={template} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  templates: { paddingHorizontal: spacing.page, paddingTop: spacing.sm, paddingBottom: spacing.gap },
});
