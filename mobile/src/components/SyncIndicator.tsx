import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { sizes, spacing, type ForegroundColor } from '../theme';

const STATUS_APPEARANCES = {
  saving: { label: 'Saving', icon: 'cloud-upload-outline', color: 'muted' },
  saved: { label: 'Saved', icon: 'cloud-done-outline', color: 'green' },
  savedLocally: { label: 'Saved on this phone', icon: 'phone-portrait-outline', color: 'amber' },
  notSaved: { label: 'Not saved', icon: 'alert-circle-outline', color: 'red' },
} satisfies Record<string, { label: string; icon: IconName; color: ForegroundColor }>;

type SaveState = keyof typeof STATUS_APPEARANCES;

/** The autosave indicator, for a screen's `headerRight`. */
export function SyncIndicator({ status }: { status: SaveState }): ReactElement {
  const { label, icon, color } = STATUS_APPEARANCES[status];
  return (
    <View accessible role="status" aria-label={label} style={styles.status}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="badge" weight="medium" color="muted" maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  // The longest label wraps, so that it clears a centred title on a 320-point screen.
  label: { maxWidth: 74 },
});
