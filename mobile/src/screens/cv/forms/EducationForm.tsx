import { CV_TEXT_LIMITS, educationForm } from '@jobfinch/core/cv';
import type { ReactElement } from 'react';

import { SectionForm } from './SectionForm';
import { useCvForm, type SectionFormProps } from './useCvForm';
import { WritingHints } from './WritingHints';
import { FormTextField } from '../../../components/TextField';
import { DateField, DateFieldRow } from '../fields/DateField';

const FIELDS = [
  { name: 'institution', label: 'School, college or university' },
  { name: 'degree', label: 'Qualification', placeholder: 'Such as BSc, diploma or A levels' },
  { name: 'field', label: 'Subject', placeholder: 'Such as economics or plumbing' },
] as const;

const HINTS = [
  'Apprenticeships and short courses count too.',
  'Still studying? You can choose the year you expect to finish.',
];

export function EducationForm(props: SectionFormProps): ReactElement {
  const { control, setFocus, actions } = useCvForm(educationForm, props);
  return (
    <SectionForm {...actions}>
      {FIELDS.map((field, index) => {
        const nextField = FIELDS[index + 1];
        return (
          <FormTextField
            key={field.name}
            control={control}
            limit={CV_TEXT_LIMITS[field.name]}
            autoCapitalize="words"
            enterKeyHint={nextField ? 'next' : 'done'}
            submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={() => nextField && setFocus(nextField.name)}
            {...field}
          />
        );
      })}
      <DateFieldRow>
        <DateField control={control} name="start" dependentName="end" label="Start year" unit="year" />
        <DateField
          control={control}
          name="end"
          label="End year"
          unit="year"
          placeholder="Ongoing"
          clearLabel="Still studying"
        />
      </DateFieldRow>
      <WritingHints hints={HINTS} />
    </SectionForm>
  );
}
