import { useState, type ReactElement } from 'react';

import { CodeStep } from './CodeStep';
import { EmailForm } from './EmailForm';
import { Introduction } from './Introduction';
import { FormScreen } from '../../components/FormScreen';
import { IconTile } from '../../components/IconTile';
import { showToast } from '../../components/toast';
import { useAccount, useChangeEmail, useSendEmailChangeCode } from '../../data/account';
import type { RootScreenProps } from '../../navigation/types';

export function ChangeEmailScreen({ navigation }: RootScreenProps<'ChangeEmail'>): ReactElement {
  const [step, setStep] = useState<{ name: 'email' | 'code'; email: string }>({ name: 'email', email: '' });
  const account = useAccount();
  const sendCode = useSendEmailChangeCode();
  const changeEmail = useChangeEmail();

  function finishChange(): void {
    navigation.goBack();
    showToast({ tone: 'success', title: 'Email changed', message: `Sign in with ${step.email} from now on.` });
  }

  if (step.name === 'code') {
    return (
      <CodeStep
        email={step.email}
        submitLabel="Change email"
        verifyCode={changeEmail}
        resendCode={sendCode}
        onVerified={finishChange}
        onChangeEmail={() => setStep({ name: 'email', email: step.email })}
      />
    );
  }
  return (
    <FormScreen hasButtonBelowField>
      <Introduction
        image={<IconTile icon="at" size={64} />}
        title="Change your email"
        message={`You sign in with ${account?.email ?? 'your email'}, and employers use it to reach you. We’ll send a code to the new address.`}
      />
      <EmailForm
        label="New email"
        defaultEmail={step.email}
        sendCode={sendCode}
        onSent={(email) => setStep({ name: 'code', email })}
      />
    </FormScreen>
  );
}
