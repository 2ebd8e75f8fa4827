import { zLanguageLevel, type LanguageLevel } from '@jobfinch/core/api';
import { createLanguageForm, CV_TEXT_LIMITS, LANGUAGE_LEVEL_LABELS, type LanguageValues } from '@jobfinch/core/cv';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SectionForm } from './SectionForm';
import { useCvForm, type SectionFormProps } from './useCvForm';
import { RadioRow, RowGroup } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { FieldError, FormTextField } from '../../../components/TextField';
import { readUnfinishedForm } from '../../../stores/cvForms';

const LEVEL_DESCRIPTIONS: Record<LanguageLevel, string> = {
  A1: 'A few words and phrases',
  A2: 'Simple, everyday exchanges',
  B1: 'Talking about familiar topics',
  B2: 'Comfortable using it at work',
  C1: 'Fluent, even on complex topics',
  C2: 'Close to a native speaker',
  native: 'You grew up speaking it',
};

export function LanguageForm(props: SectionFormProps): ReactElement {
  const [definition] = useState(() => {
    // A language's name is its id, and unfinished input can have renamed it since `location` was created.
    const saved = readUnfinishedForm(props.location)?.state.saved as LanguageValues | undefined;
    return createLanguageForm(props.cv.languages, saved?.name ?? props.location.entryId ?? '');
  });
  const { control, actions, isBlank } = useCvForm(definition, props);
  const { field: levelField, fieldState } = useController({ control, name: 'level' });
  return (
    <SectionForm {...actions}>
      <FormTextField
        control={control}
        name="name"
        label="Language"
        placeholder="Such as Spanish or Urdu"
        limit={CV_TEXT_LIMITS.language}
        autoCapitalize="words"
        autoFocus={isBlank}
        enterKeyHint="done"
      />
      <View role="radiogroup" aria-label="Level" style={styles.levels}>
        <Text variant="label">Level</Text>
        {!!fieldState.error?.message && <FieldError message={fieldState.error.message} />}
        <RowGroup>
          {zLanguageLevel.options.map((level) => (
            <RadioRow
              key={level}
              title={LANGUAGE_LEVEL_LABELS[level]}
              subtitle={LEVEL_DESCRIPTIONS[level]}
              isSelected={level === levelField.value}
              onPress={() => levelField.onChange(level)}
            />
          ))}
        </RowGroup>
      </View>
    </SectionForm>
  );
}

const styles = StyleSheet.create({ levels: { gap: 6 } });
