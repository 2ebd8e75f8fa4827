import {
  getErrorCode,
  getFieldErrors,
  getMaxLength,
  isTransientError,
  zCodeVerification,
  type CodeVerification,
} from '@jobfinch/core/api';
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

const EXPIRED_MESSAGE = 'This code no longer works. Get a new one to continue.';
const LOST_RESPONSE_MESSAGE = 'The connection dropped, and this code can’t be used twice. Get a new one to continue.';

type CodeFormProps = {
  email: string;
  submitLabel: string;
  verifyCode: WriteMutation<void, CodeVerification>;
  onVerified?: () => void;
  onChangeEmail: () => void;
};

/** The second step of proving an address: takes the mailed code, and starts afresh for each new one. */
export function CodeStep({
  resendCode,
  ...formProps
}: CodeFormProps & { resendCode: WriteMutation<unknown, string> }): ReactElement {
  const [resendCount, setResendCount] = useState(0);

  function requestNewCode(): void {
    resendCode.mutate(formProps.email, {
      onSuccess: () => {
        setResendCount(resendCount + 1);
        showToast({ tone: 'success', title: 'New code sent', message: 'Earlier codes no longer work.' });
      },
    });
  }

  return <CodeForm key={resendCount} {...formProps} isResending={resendCode.isPending} onResend={requestNewCode} />;
}

/** Submits the code as soon as it is complete. */
function CodeForm({
  email,
  submitLabel,
  verifyCode,
  onVerified,
  onChangeEmail,
  isResending,
  onResend,
}: CodeFormProps & { isResending: boolean; onResend: () => void }): ReactElement {
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isExpired, setIsExpired] = useState(false);
  // The server consumes a correct code even if its response never arrives.
  const [hasLostResponse, setHasLostResponse] = useState(false);
  const expiredMessage = hasLostResponse ? LOST_RESPONSE_MESSAGE : EXPIRED_MESSAGE;

  function showError(error: Error): void {
    if (isTransientError(error)) setHasLostResponse(true);
    setIsExpired(getErrorCode(error) === 'code_expired');
    setErrorMessage(getFieldErrors(error).code);
  }

  function submitCode(digits: string): void {
    if (digits.length < CODE_LENGTH) {
      setErrorMessage(`Enter all ${CODE_LENGTH} digits.`);
      return;
    }
    verifyCode.mutate({ email, code: digits }, { onSuccess: onVerified, onError: showError });
  }

  function changeCode(text: string): void {
    // A pasted code can contain spaces or the words around it, so the input has no `maxLength`.
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length === CODE_LENGTH) submitCode(digits);
  }

  const footer = isExpired ? (
    <Button label="Send a new code" isBusy={isResending} onPress={onResend} />
  ) : (
    <Button label={submitLabel} isBusy={verifyCode.isPending} onPress={() => submitCode(code)} />
  );
  return (
    <FormScreen footer={footer}>
      <Introduction
        image={<IconTile icon="mail-unread" size={64} />}
        title="Check your email"
        message={`We sent a ${CODE_LENGTH}-digit code to ${email}.`}
      />
      <TextField
        label="Code"
        value={code}
        onChangeText={changeCode}
        error={isExpired ? expiredMessage : errorMessage}
        hint="Not there? Look in your spam folder."
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
      />
      <View>
        {!isExpired && <ResendCodeButton isBusy={isResending} onPress={onResend} />}
        <Button variant="link" label="Use a different email" onPress={onChangeEmail} />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 60, fontFamily: fonts.semibold, fontSize: 26, letterSpacing: 10, textAlign: 'center' },
});
