import { CV_TEXT_LIMITS, personalForm } from '@jobfinch/core/cv';
import type { ReactElement } from 'react';

import { SectionForm } from './SectionForm';
import { useCvForm, type SectionFormProps } from './useCvForm';
import { IconLine } from '../../../components/IconLine';
import { FormTextField } from '../../../components/TextField';
import { PhotoField } from '../../photo/PhotoField';

const FIELDS = [
  { name: 'fullName', label: 'Full name', autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  { name: 'headline', label: 'Headline', hint: 'Your role in a few words, such as “Staff nurse”.' },
  { name: 'phone', label: 'Phone', autoComplete: 'tel', inputMode: 'tel' },
  {
    name: 'city',
    label: 'City',
    textContentType: 'addressCity',
    autoCapitalize: 'words',
  },
] as const;

export function PersonalForm(props: SectionFormProps): ReactElement {
  const { control, setFocus, actions } = useCvForm(personalForm, props);
  return (
    <SectionForm {...actions}>
      <PhotoField cv={props.cv} />
      {FIELDS.map((field, index) => {
        const nextField = FIELDS[index + 1];
        return (
          <FormTextField
            key={field.name}
            control={control}
            limit={CV_TEXT_LIMITS[field.name]}
            autoFocus={props.location.field === field.name}
            enterKeyHint={nextField ? 'next' : 'done'}
            submitBehavior="submit"
            onSubmitEditing={() => (nextField ? setFocus(nextField.name) : actions.finishForm())}
            {...field}
          />
        );
      })}
      <IconLine icon="mail-outline" text={`Employers you apply to also get your email, ${props.cv.email}.`} />
    </SectionForm>
  );
}
