import type { NotificationTarget } from '@jobfinch/core/notifications';
import { StackActions } from '@react-navigation/native';

import { navigationRef } from './navigationRef';
import type { RootStackParamList } from './types';

// `navigate` would reuse an open screen of the same name, and with it another record's state.
function pushScreen<Name extends keyof RootStackParamList>(name: Name, params: RootStackParamList[Name]): void {
  const route = navigationRef.getCurrentRoute();
  const isOpen = route?.name === name && JSON.stringify(route.params) === JSON.stringify(params);
  if (!isOpen) navigationRef.dispatch(StackActions.push(name, params));
}

/** Opens the job, application or digest of a notification, or Alerts for a summary, which has no target. */
export function openNotificationTarget(target: NotificationTarget | undefined): void {
  switch (target?.refType) {
    case 'job':
      return pushScreen('JobDetail', { jobId: target.refId });
    case 'application':
      return pushScreen('ApplicationDetail', { applicationId: target.refId });
    case 'subscription':
      return pushScreen('DigestJobs', { notificationId: target.id });
    case undefined:
      return navigationRef.navigate('Tabs', { screen: 'Activity', params: { segment: 'alerts' } }, { pop: true });
  }
}
