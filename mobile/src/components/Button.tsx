import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, opacity, radius, sizes, spacing, useTheme, type ForegroundColor } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const FOREGROUND_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  tonal: 'blue',
  danger: 'red',
  link: 'accent',
} satisfies Record<string, ForegroundColor>;

type ButtonVariant = keyof typeof FOREGROUND_COLORS;

/** A labelled callback, for components that render their own button. */
export type Action = { label: string; onPress: () => void };

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: Action & {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = FOREGROUND_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], isDisabled && styles.disabled, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={size === 'small' ? 18 : 20} color={color} />}
      <Text variant={size === 'small' ? 'label' : 'cardTitle'} color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, fills }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: 18 },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.card },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tonal: { backgroundColor: fills.blue },
  danger: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  disabled: { opacity: opacity.disabled },
  label: { flexShrink: 1 },
}));
