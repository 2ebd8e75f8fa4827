import type { NotificationItem } from '@jobfinch/core/api';
import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertRow } from './AlertRow';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useAccount } from '../../data/account';
import { useMarkAllRead, useNotifications, useUnreadCount } from '../../data/notifications';
import { invalidateTags } from '../../data/queryClient';
import { usePushPermission } from '../../hooks/usePushPermission';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';

function getSectionTitle(notification: NotificationItem): string {
  return isToday(notification.createdAt) ? 'Today' : 'Earlier';
}

export function AlertList(): ReactElement {
  const navigation = useAppNavigation();
  const query = useNotifications();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllRead();
  const { permission, enablePush } = usePushPermission();
  const areBannersEnabled = useAccount()?.notificationsEnabled === true;
  const sectionTitles = query.data?.pages.flatMap((page) => page.items.map(getSectionTitle)) ?? [];

  function renderAlert({ item, index }: { item: NotificationItem; index: number }): ReactElement {
    const title = getSectionTitle(item);
    const isFirst = title !== sectionTitles[index - 1];
    const markAllAction = { label: 'Mark all read', onPress: () => markAllRead.mutate(item.id) };
    return (
      <>
        {isFirst && (
          <View style={[styles.header, index > 0 && styles.laterHeader]}>
            <SectionHeader title={title} action={index === 0 && unreadCount > 0 ? markAllAction : undefined} />
          </View>
        )}
        <AlertRow notification={item} isFirst={isFirst} isLast={title !== sectionTitles[index + 1]} />
      </>
    );
  }

  // A user who signs in on a new phone has alerts, but has not yet seen the system's prompt.
  const canOfferPush = areBannersEnabled && permission === 'undetermined' && sectionTitles.length > 0;
  return (
    <PagedList
      query={query}
      subject="your alerts"
      renderItem={renderAlert}
      hasItemGap={false}
      skeleton={
        <SkeletonGroup>
          <Skeleton width={64} height={20} />
          <SkeletonRows count={6} hasSubtitles />
        </SkeletonGroup>
      }
      endText="That’s all your alerts."
      onRefresh={() => invalidateTags('notifications')}
      header={
        canOfferPush && (
          <Banner
            icon="notifications-outline"
            message="Get these as notifications on this phone."
            action={{ label: 'Turn on', onPress: enablePush }}
          />
        )
      }
      empty={
        <EmptyState
          icon="notifications"
          title="No alerts yet"
          message="Replies from employers and new jobs from your subscriptions will appear here."
          action={{ label: 'Create a job alert', onPress: () => navigation.navigate('SubscriptionEditor') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.sm },
  laterHeader: { marginTop: spacing.page },
});
