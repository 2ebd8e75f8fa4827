import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmailForm } from './EmailForm';
import { Introduction } from './Introduction';
import { CompanyLogo } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useGoogleStartUrl, useSignInWithGoogle, type UnconfirmedGoogleSignIn } from '../../data/googleSignIn';
import { useSendSignInCode } from '../../data/signIn';
import { usePendingActionStore } from '../../stores/pendingAction';

export function SignInOptions({
  defaultEmail,
  onCodeSent,
  onGoogleCodeSent,
}: {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
  onGoogleCodeSent: (signIn: UnconfirmedGoogleSignIn) => void;
}): ReactElement {
  const pendingAction = usePendingActionStore((state) => state.pendingAction);
  const sendCode = useSendSignInCode();
  const googleStartUrl = useGoogleStartUrl();
  const signInWithGoogle = useSignInWithGoogle();

  function continueWithGoogle(startUrl: string): void {
    signInWithGoogle.mutate(startUrl, {
      onSuccess: (unconfirmedSignIn) => {
        if (unconfirmedSignIn) onGoogleCodeSent(unconfirmedSignIn);
      },
    });
  }

  return (
    <FormScreen hasButtonBelowField>
      <Introduction
        image={<Image source={require('../../../assets/logo.png')} accessibilityLabel="Jobfinch" style={styles.logo} />}
        title={pendingAction ? `Sign in to ${pendingAction.action}` : 'Sign in to Jobfinch'}
        message="One CV, one tap to apply, and every answer in one place. New here? The same steps create your account."
      />
      {pendingAction?.subject && (
        <RowGroup>
          <ListRow
            leading={<CompanyLogo company={pendingAction.subject.company} size={40} />}
            title={pendingAction.subject.title}
            subtitle="We’ll bring you straight back here"
          />
        </RowGroup>
      )}
      <EmailForm label="Email" defaultEmail={defaultEmail} sendCode={sendCode} onSent={onCodeSent} />
      {googleStartUrl !== undefined && (
        <>
          <Text variant="caption" color="muted" align="center">
            or
          </Text>
          <Button
            variant="secondary"
            icon="logo-google"
            label="Continue with Google"
            isBusy={signInWithGoogle.isPending}
            onPress={() => continueWithGoogle(googleStartUrl)}
          />
        </>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ logo: { width: 64, height: 64 } });
