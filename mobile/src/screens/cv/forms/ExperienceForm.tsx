import { CV_TEXT_LIMITS, experienceForm } from '@jobfinch/core/cv';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { SectionForm } from './SectionForm';
import { useCvForm, type SectionFormProps } from './useCvForm';
import { WritingHints } from './WritingHints';
import { Banner } from '../../../components/Banner';
import { RowGroup, SwitchRow } from '../../../components/ListRow';
import { FormTextField } from '../../../components/TextField';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { DateField, DateFieldRow } from '../fields/DateField';
import { IndustryField } from '../fields/IndustryField';
import { TextFieldSequence } from '../fields/TextFieldSequence';
import { locateNewEntry } from '../locations';

const FIELDS = [
  { name: 'title', label: 'Job title', textContentType: 'jobTitle', autoCapitalize: 'words' },
  {
    name: 'company',
    label: 'Company',
    textContentType: 'organizationName',
    autoCapitalize: 'words',
    autoCorrect: false,
  },
] as const;

const HINTS = [
  'Start each line with what you did: led, built, served, repaired.',
  'Add a number where you can: “Cut waiting times by 20%”.',
  'Put a dash and a space before a line to make it a bullet point.',
];

export function ExperienceForm(props: SectionFormProps): ReactElement {
  const { cv, location, returnToJobId } = props;
  const navigation = useAppNavigation();
  const { control, setFocus, actions, isBlank } = useCvForm(experienceForm, props);
  const { field: currentField } = useController({ control, name: 'current' });
  const end = useWatch({ control, name: 'end' });
  const hasOtherEntries = [...cv.experiences, ...cv.educations].some(({ id }) => id !== location.entryId);

  function openEducation(): void {
    navigation.replace('CvSection', { location: locateNewEntry('education'), returnToJobId });
  }

  return (
    <SectionForm {...actions}>
      {!hasOtherEntries && !actions.deleteEntry && (
        <Banner
          icon="school-outline"
          message="No work experience yet?"
          action={{ label: 'Add education', onPress: openEducation }}
        />
      )}
      <TextFieldSequence
        control={control}
        setFocus={setFocus}
        fields={FIELDS}
        autoFocusName={isBlank ? 'title' : undefined}
      />
      <RowGroup>
        <SwitchRow title="I currently work here" isOn={currentField.value} onChange={currentField.onChange} />
      </RowGroup>
      <DateFieldRow>
        <DateField control={control} name="start" dependentName={end ? 'end' : undefined} label="Start" unit="month" />
        <DateField
          control={control}
          name="end"
          label="End"
          unit="month"
          placeholder={currentField.value ? 'Now' : undefined}
          isDisabled={currentField.value}
        />
      </DateFieldRow>
      <IndustryField control={control} />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What you did, and what it achieved."
        limit={CV_TEXT_LIMITS.description}
        multiline
      />
      <WritingHints hints={HINTS} />
    </SectionForm>
  );
}
