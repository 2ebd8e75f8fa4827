import { zodResolver } from '@hookform/resolvers/zod';
import { hasFieldErrors } from '@jobfinch/core/api';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { EMAIL_INPUT_PROPS, emailSchema, INVALID_EMAIL_MESSAGE } from './emailField';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/TextField';
import type { WriteMutation } from '../../data/useWriteMutation';

const formSchema = z.object({ email: emailSchema });

/** The first step of proving an address: asks for it and mails a code. */
export function EmailForm({
  label,
  defaultEmail,
  sendCode,
  onSent,
}: {
  label: string;
  defaultEmail: string;
  sendCode: WriteMutation<unknown, string>;
  onSent: (email: string) => void;
}): ReactElement {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: defaultEmail },
  });

  const submitEmail = handleSubmit(({ email }) => {
    if (sendCode.isPending) return;
    sendCode.mutate(email, {
      onSuccess: () => onSent(email),
      onError: (error) => {
        if (hasFieldErrors(error)) setError('email', { message: INVALID_EMAIL_MESSAGE });
      },
    });
  });

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={label}
        returnKeyType="send"
        onSubmitEditing={() => void submitEmail()}
        {...EMAIL_INPUT_PROPS}
      />
      <Button label="Email me a code" isBusy={sendCode.isPending} onPress={submitEmail} />
    </>
  );
}
