import type { GoogleCodeExchange } from '@jobfinch/core/api';
import { useEffect, useState, type ReactElement } from 'react';

import { CodeStep } from './CodeStep';
import { DeletionPending } from './DeletionPending';
import { SignInOptions } from './SignInOptions';
import { useAccount } from '../../data/account';
import { useResendSignInCode, useVerifySignInCode } from '../../data/signIn';
import type { RootScreenProps } from '../../navigation/types';
import { setPendingAction, usePendingActionStore } from '../../stores/pendingAction';
import { useIsSignedIn } from '../../stores/session';

type Step = { name: 'options' | 'code'; email: string; exchange?: GoogleCodeExchange };

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const [step, setStep] = useState<Step>({ name: 'options', email: '' });
  const purgeAt = useAccount()?.purgeAt;
  const isSignedIn = useIsSignedIn();
  const showOptions = (): void => setStep({ name: 'options', email: step.email });
  const verifyCode = useVerifySignInCode(step.exchange, showOptions);
  const resendCode = useResendSignInCode();

  useEffect(() => navigation.addListener('beforeRemove', () => setPendingAction(null)), [navigation]);

  useEffect(() => {
    if (!isSignedIn) return;
    const { pendingAction } = usePendingActionStore.getState();
    navigation.goBack();
    pendingAction?.resume?.();
  }, [isSignedIn, navigation]);

  if (purgeAt) return <DeletionPending purgeAt={purgeAt} onSignedOut={navigation.goBack} />;
  if (step.name === 'code') {
    return (
      <CodeStep
        email={step.email}
        submitLabel="Sign in"
        verifyCode={verifyCode}
        resendCode={resendCode}
        onChangeEmail={showOptions}
      />
    );
  }
  return (
    <SignInOptions
      defaultEmail={step.email}
      onCodeSent={(email) => setStep({ name: 'code', email })}
      onGoogleCodeSent={({ email, exchange }) => setStep({ name: 'code', email, exchange })}
    />
  );
}
