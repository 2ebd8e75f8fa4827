import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, opacity, radius, sizes, type ForegroundColor } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  label,
  hint,
  onPress,
  color = 'text',
  variant = 'plain',
  count = 0,
  isDisabled = false,
  style,
}: {
  icon: IconName;
  /** The accessible name. It should state `count`, because the badge is not announced. */
  label: string;
  hint?: string;
  onPress: () => void;
  color?: ForegroundColor;
  variant?: 'plain' | 'outlined';
  count?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant === 'outlined' && styles.outlined, isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={23} color={color} />
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="badge" color="onAccent" maxFontSizeMultiplier={1.3}>
            {count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  outlined: {
    width: sizes.field,
    height: sizes.field,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: opacity.disabled },
  count: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
