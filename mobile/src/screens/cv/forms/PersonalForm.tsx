import { personalForm } from '@jobfinch/core/cv';
import type { ReactElement } from 'react';

import { SectionForm } from './SectionForm';
import { useCvForm, type SectionFormProps } from './useCvForm';
import { IconLine } from '../../../components/IconLine';
import { PhotoField } from '../../photo/PhotoField';
import { TextFieldSequence } from '../fields/TextFieldSequence';

const FIELDS = [
  { name: 'fullName', label: 'Full name', autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  { name: 'headline', label: 'Headline', hint: 'Your role in a few words, such as “Staff nurse”.' },
  { name: 'phone', label: 'Phone', autoComplete: 'tel', inputMode: 'tel' },
  { name: 'city', label: 'City', textContentType: 'addressCity', autoCapitalize: 'words' },
] as const;

export function PersonalForm(props: SectionFormProps): ReactElement {
  const { control, setFocus, actions } = useCvForm(personalForm, props);
  return (
    <SectionForm {...actions}>
      <PhotoField cv={props.cv} />
      <TextFieldSequence
        control={control}
        setFocus={setFocus}
        fields={FIELDS}
        autoFocusName={props.location.field}
        onSubmit={actions.finishForm}
      />
      <IconLine icon="mail-outline" text={`When you apply, the employer also gets your email: ${props.cv.email}.`} />
    </SectionForm>
  );
}
