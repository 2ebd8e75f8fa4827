import { CV_TEXT_LIMITS } from '@jobfinch/core/cv';
import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues, UseFormSetFocus } from 'react-hook-form';

import type { InputProps } from '../../../components/InputBox';
import { FormTextField } from '../../../components/TextField';

type Field<Values extends FieldValues> = Omit<InputProps, 'ref'> & {
  name: FieldPath<Values> & keyof typeof CV_TEXT_LIMITS;
  label: string;
  hint?: string;
};

/** One-line fields whose return key moves to the next. In the last, it closes the keyboard and calls `onSubmit`. */
export function TextFieldSequence<Values extends FieldValues>({
  control,
  setFocus,
  fields,
  autoFocusName,
  onSubmit,
}: {
  control: Control<Values>;
  setFocus: UseFormSetFocus<Values>;
  fields: readonly Field<Values>[];
  autoFocusName?: string;
  onSubmit?: () => void;
}): ReactElement[] {
  return fields.map((field, index) => {
    const nextField = fields[index + 1];
    return (
      <FormTextField
        key={field.name}
        control={control}
        limit={CV_TEXT_LIMITS[field.name]}
        autoFocus={field.name === autoFocusName}
        enterKeyHint={nextField ? 'next' : 'done'}
        submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => (nextField ? setFocus(nextField.name) : onSubmit?.())}
        {...field}
      />
    );
  });
}
