import type { NotificationEvent, NotificationItem } from '@jobfinch/core/api';
import { formatCompactTime, formatRelativeTime } from '@jobfinch/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '../../components/Divider';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { LabelledView } from '../../components/LabelledView';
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
      <Touchable onPress={openNotification} style={styles.row}>
        {/* The row's name comes from its content, in order, so "Unread" is announced here and not by the dot. */}
        <LabelledView label={read ? undefined : 'Unread'}>
          <IconTile {...EVENT_TILES[event]} />
        </LabelledView>
        <View style={styles.lines}>
          <View style={styles.line}>
            <Text weight={read ? 'medium' : 'semibold'} numberOfLines={3} style={styles.text}>
              {title}
            </Text>
            <Text
              aria-label={formatRelativeTime(createdAt)}
              variant="caption"
              color="muted"
              align="right"
              maxFontSizeMultiplier={1.5}
              style={styles.time}
            >
              {formatCompactTime(createdAt)}
            </Text>
          </View>
          <View style={styles.line}>
            <Text variant="caption" color="muted" numberOfLines={2} style={styles.text}>
              {body}
            </Text>
            {!read && <View style={styles.unreadDot} />}
          </View>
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
  lines: { flex: 1, marginTop: -2 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1 },
  time: { maxWidth: '40%', marginTop: 2 },
  unreadDot: { width: 8, height: 8, marginTop: 5, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
