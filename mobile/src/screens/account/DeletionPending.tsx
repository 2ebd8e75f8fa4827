import { format } from 'date-fns';
import type { ReactElement } from 'react';

import { Introduction } from './Introduction';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconTile } from '../../components/IconTile';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useRestoreAccount } from '../../data/account';
import { useSignOut } from '../../data/signOut';

export function DeletionPending({ purgeAt, onSignedOut }: { purgeAt: string; onSignedOut?: () => void }): ReactElement {
  const restoreAccount = useRestoreAccount();
  const signOut = useSignOut();

  function leaveAccount(): void {
    void signOut();
    onSignedOut?.();
  }

  return (
    <ScrollScreen
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Sign out" onPress={leaveAccount} />
          <Button label="Keep my account" isBusy={restoreAccount.isPending} onPress={restoreAccount.mutate} />
        </ButtonRow>
      }
    >
      <Introduction
        picture={<IconTile icon="hourglass" tone="amber" size={64} />}
        title="Deletion pending"
        message={`Your account will be deleted for good on ${format(purgeAt, 'd MMMM yyyy')}. Keep it, and your CV, applications and alerts come back as you left them.`}
      />
    </ScrollScreen>
  );
}
