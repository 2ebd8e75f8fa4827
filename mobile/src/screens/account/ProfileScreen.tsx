import type { ReactElement } from 'react';

import { DeletionPending } from './DeletionPending';
import { GuestProfile } from './GuestProfile';
import { SeekerProfile } from './SeekerProfile';
import { TabScreen } from '../../components/TabScreen';
import { useAccount } from '../../data/account';

function ProfileContent(): ReactElement {
  const account = useAccount();
  if (!account) return <GuestProfile />;
  if (account.purgeAt) return <DeletionPending purgeAt={account.purgeAt} />;
  return <SeekerProfile />;
}

export function ProfileScreen(): ReactElement {
  return (
    <TabScreen icon="person-circle" title="Profile">
      <ProfileContent />
    </TabScreen>
  );
}
