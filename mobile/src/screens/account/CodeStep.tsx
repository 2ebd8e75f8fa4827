import { getFieldErrors, getMaxLength, zCodeVerification, type CodeVerification } from '@jobfinch/core/api';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Introduction } from './Introduction';
import { ResendCodeButton } from './ResendCodeButton';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { IconTile } from '../../components/IconTile';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/toast';
import type { WriteMutation } from '../../data/useWriteMutation';
import { fonts } from '../../theme';

const CODE_LENGTH = getMaxLength(zCodeVerification.shape.code);

/** The second step of proving an address: takes the mailed code, and submits it as soon as it is complete. */
export function CodeStep({
  email,
  submitLabel,
  verifyCode,
  resendCode,
  onVerified,
  onChangeEmail,
}: {
  email: string;
  submitLabel: string;
  verifyCode: WriteMutation<void, CodeVerification>;
  resendCode: WriteMutation<unknown, string>;
  onVerified?: () => void;
  onChangeEmail: () => void;
}): ReactElement {
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [resendCount, setResendCount] = useState(0);

  function submitCode(digits: string): void {
    if (digits.length < CODE_LENGTH) {
      setError(`Enter all ${CODE_LENGTH} digits.`);
      return;
    }
    verifyCode.mutate(
      { email, code: digits },
      { onSuccess: onVerified, onError: (refusal) => setError(getFieldErrors(refusal).code) },
    );
  }

  function changeCode(text: string): void {
    // A pasted code can contain spaces or the words around it, so the input has no `maxLength`.
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    setError(undefined);
    if (digits.length === CODE_LENGTH) submitCode(digits);
  }

  function requestNewCode(): void {
    resendCode.mutate(email, {
      onSuccess: () => {
        changeCode('');
        setResendCount(resendCount + 1);
        showToast({ tone: 'success', title: 'New code sent', message: 'Earlier codes no longer work.' });
      },
    });
  }

  return (
    <FormScreen footer={<Button label={submitLabel} isBusy={verifyCode.isPending} onPress={() => submitCode(code)} />}>
      <Introduction
        picture={<IconTile icon="mail-unread" size={64} />}
        title="Check your email"
        message={`We sent a ${CODE_LENGTH}-digit code to ${email}.`}
      />
      <TextField
        label="Code"
        value={code}
        onChangeText={changeCode}
        error={error}
        hint="Not there? Look in your spam folder."
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
      />
      <View>
        <ResendCodeButton key={resendCount} isBusy={resendCode.isPending} onPress={requestNewCode} />
        <Button variant="link" label="Use a different email" onPress={onChangeEmail} />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 60, fontFamily: fonts.semibold, fontSize: 26, letterSpacing: 10, textAlign: 'center' },
});
