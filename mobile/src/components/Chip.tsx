import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: {
  label: string;
  onPress: () => void;
  /** A selected checkbox or radio chip shows a check mark and is announced as checked. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'blue' : 'text';
  const isChecked = role === 'button' ? undefined : isSelected;
  const endIcon = isChecked ? 'checkmark' : trailingIcon;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text
          variant="label"
          weight={isSelected ? 'semibold' : 'medium'}
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {endIcon && <Icon name={endIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

/** Wraps chips into rows. It has no row gap, because each chip's touch target is taller than its pill. */
export function ChipGroup({ children, label }: { children: ReactNode; label?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, fills }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: spacing.gap,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: fills.blue },
  label: { flexShrink: 1 },
}));
