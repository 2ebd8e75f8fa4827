import type { Account } from '@jobfinch/core/api';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { RowGroup, SwitchRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useUpdateAccount } from '../../data/account';
import { usePushPermission } from '../../hooks/usePushPermission';

function PermissionBanner(): ReactElement | null {
  const { permission, enablePush } = usePushPermission();
  if (permission === undefined) return null;
  if (permission === 'granted') {
    return <Banner tone="green" icon="checkmark-circle" message="This phone allows notifications." />;
  }
  if (permission === 'denied') {
    return (
      <Banner
        tone="amber"
        icon="notifications-off"
        message="This phone blocks notifications. Alerts still appear in My Activity."
        action={{ label: 'Open Settings', onPress: enablePush }}
      />
    );
  }
  return (
    <Banner
      icon="notifications"
      message="Jobfinch needs your permission to notify you."
      action={{ label: 'Allow', onPress: enablePush }}
    />
  );
}

export function NotificationSettings({ account }: { account: Account }): ReactElement {
  const updateAccount = useUpdateAccount();
  const pendingUpdate = updateAccount.isPending ? updateAccount.variables : undefined;
  const areNotificationsEnabled = pendingUpdate?.notificationsEnabled ?? account.notificationsEnabled;
  return (
    <>
      <SectionHeader title="Notifications" />
      <RowGroup>
        <SwitchRow
          icon="notifications"
          title="Phone notifications"
          subtitle="Job alerts, status changes and messages"
          isOn={areNotificationsEnabled}
          onChange={(notificationsEnabled) => updateAccount.mutate({ notificationsEnabled })}
        />
        <SwitchRow
          icon="mail"
          title="Email updates"
          subtitle="Employers’ decisions and messages"
          isOn={pendingUpdate?.emailUpdatesEnabled ?? account.emailUpdatesEnabled}
          onChange={(emailUpdatesEnabled) => updateAccount.mutate({ emailUpdatesEnabled })}
        />
      </RowGroup>
      {areNotificationsEnabled && <PermissionBanner />}
    </>
  );
}
