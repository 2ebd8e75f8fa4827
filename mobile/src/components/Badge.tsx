import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Badge({ label, tone = 'gray', icon }: { label: string; tone?: Tone; icon?: IconName }): ReactElement {
  const { fills } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: fills[tone] }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="badge" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Wraps badges into rows, each badge as wide as its label. */
export function BadgeGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

/** A `BadgeGroup` with `trailing` at the end of its last row, or below it if `trailing` is too wide. */
export function BadgeRow({ children, trailing }: { children: ReactNode; trailing: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={[styles.group, styles.rowBadges]}>{children}</View>
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: 6 },
  rowBadges: { flexGrow: 1, flexBasis: '60%' },
  trailing: { maxWidth: '100%', minHeight: 24, justifyContent: 'center' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
