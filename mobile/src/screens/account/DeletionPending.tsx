import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { Introduction } from './Introduction';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconTile } from '../../components/IconTile';
import { ListRow, RowGroup } from '../../components/ListRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useRestoreAccount } from '../../data/account';
import { useSignOut } from '../../data/signOut';

export function DeletionPending({ purgeAt, onSignedOut }: { purgeAt: string; onSignedOut?: () => void }): ReactElement {
  const restoreAccount = useRestoreAccount();
  const signOut = useSignOut();

  function signOutAndNotify(): void {
    void signOut();
    onSignedOut?.();
  }

  return (
    <ScrollScreen
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Sign out" onPress={signOutAndNotify} />
          <Button label="Keep my account" isBusy={restoreAccount.isPending} onPress={restoreAccount.mutate} />
        </ButtonRow>
      }
    >
      <Introduction
        image={<IconTile icon="hourglass" tone="amber" size={64} />}
        title="Deletion pending"
        message="You asked us to delete your account. It isn’t too late to keep it."
      />
      <RowGroup>
        <ListRow
          icon="calendar"
          tone="red"
          title={format(purgeAt, 'd MMMM yyyy')}
          subtitle="On this day your account is deleted for good."
        />
        <ListRow
          icon="arrow-undo"
          tone="green"
          title="If you keep it"
          subtitle="Your CV, applications and alerts come back as you left them."
        />
      </RowGroup>
    </ScrollScreen>
  );
}
