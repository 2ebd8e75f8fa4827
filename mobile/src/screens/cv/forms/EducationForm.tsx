import { educationForm } from '@jobfinch/core/cv';
import type { ReactElement } from 'react';

import { SectionForm } from './SectionForm';
import { useCvForm, type SectionFormProps } from './useCvForm';
import { WritingHints } from './WritingHints';
import { DateField, DateFieldRow } from '../fields/DateField';
import { TextFieldSequence } from '../fields/TextFieldSequence';

const FIELDS = [
  { name: 'institution', label: 'School, college or university', autoCapitalize: 'words' },
  { name: 'degree', label: 'Qualification', placeholder: 'Such as BSc, diploma or A levels', autoCapitalize: 'words' },
  { name: 'field', label: 'Subject', placeholder: 'Such as economics or plumbing', autoCapitalize: 'words' },
] as const;

const HINTS = [
  'Apprenticeships and short courses count too.',
  'Still studying? You can choose the year you expect to finish.',
];

export function EducationForm(props: SectionFormProps): ReactElement {
  const { control, setFocus, actions, isBlank } = useCvForm(educationForm, props);
  return (
    <SectionForm {...actions}>
      <TextFieldSequence
        control={control}
        setFocus={setFocus}
        fields={FIELDS}
        autoFocusName={isBlank ? 'institution' : undefined}
      />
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
