import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, useTheme, type Tone } from '../theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A toned inline message that stays on screen, unlike a toast. */
export function Banner({
  tone = 'blue',
  icon,
  message,
  action,
}: {
  tone?: Tone;
  icon: IconName;
  message: string;
  action?: Action;
}): ReactElement {
  const { fills } = useTheme();
  return (
    <View collapsable={false} aria-live="polite" style={[styles.banner, { backgroundColor: fills[tone] }]}>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="caption" weight="semibold" color={tone} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="caption" weight="bold" color={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gap,
    borderRadius: radius.tile,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '45%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
