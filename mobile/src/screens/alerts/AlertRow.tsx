import type { NotificationEvent, NotificationItem } from '@jobfinch/core/api';
import { formatCompactTime, formatRelativeTime } from '@jobfinch/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '../../components/Divider';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { markReadSilently } from '../../data/notifications';
import { openNotificationTarget } from '../../navigation/openNotificationTarget';
import { createStyles, radius, spacing, type Tone } from '../../theme';

const EVENT_TILES: Record<NotificationEvent, { icon: IconName; tone: Tone }> = {
  new_job: { icon: 'notifications', tone: 'green' },
  digest: { icon: 'notifications', tone: 'green' },
  closing_soon: { icon: 'time', tone: 'amber' },
  message: { icon: 'chatbubble-ellipses', tone: 'blue' },
  viewed: { icon: 'mail-open', tone: 'blue' },
  in_review: { icon: 'eye', tone: 'amber' },
  shortlisted: { icon: 'star', tone: 'violet' },
  rejected: { icon: 'close-circle', tone: 'red' },
  hired: { icon: 'trophy', tone: 'green' },
};

/** One slice of its section's card, so that a long section can be virtualized. */
export function AlertRow({
  notification,
  isFirst,
  isLast,
}: {
  notification: NotificationItem;
  isFirst: boolean;
  isLast: boolean;
}): ReactElement {
  const styles = useStyles();
  const { id, event, title, body, read, createdAt } = notification;

  function openNotification(): void {
    if (!read) markReadSilently({ ids: [id] });
    openNotificationTarget(notification);
  }

  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <Touchable
        aria-label={`${read ? '' : 'Unread. '}${title}. ${body}, ${formatRelativeTime(createdAt)}`}
        onPress={openNotification}
        style={styles.row}
      >
        <IconTile {...EVENT_TILES[event]} />
        <View style={styles.text}>
          <Text weight={read ? 'medium' : 'semibold'} numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {body}
          </Text>
        </View>
        <View style={styles.status}>
          <Text variant="caption" color="muted" align="right" maxFontSizeMultiplier={1.5}>
            {formatCompactTime(createdAt)}
          </Text>
          {!read && <View style={styles.unreadDot} />}
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slice: {
    paddingHorizontal: spacing.card,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  row: { flexDirection: 'row', gap: spacing.gap, paddingVertical: spacing.gap },
  text: { flex: 1, marginTop: -2 },
  status: { maxWidth: '20%', alignItems: 'flex-end', gap: spacing.sm },
  unreadDot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
