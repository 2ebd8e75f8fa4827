import { aboutForm, CV_TEXT_LIMITS } from '@jobfinch/core/cv';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SectionForm } from './SectionForm';
import { useCvForm, type SectionFormProps } from './useCvForm';
import { WritingHints } from './WritingHints';
import { FormTextField } from '../../../components/TextField';

const HINTS = [
  'Open with what you do and how long you’ve done it.',
  'Add one result that you’re proud of.',
  'End with the work you’re looking for. Three or four sentences are enough.',
];

export function AboutForm(props: SectionFormProps): ReactElement {
  const { control, actions, isBlank } = useCvForm(aboutForm, props);
  return (
    <SectionForm {...actions}>
      <FormTextField
        control={control}
        name="about"
        label="About you"
        placeholder="A few lines on what you do best."
        limit={CV_TEXT_LIMITS.about}
        isCounterAlwaysVisible
        multiline
        autoFocus={isBlank}
        style={styles.input}
      />
      <WritingHints hints={HINTS} />
    </SectionForm>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 180 } });
