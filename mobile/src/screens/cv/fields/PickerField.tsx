import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { FieldError } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { createStyles, radius, sizes, spacing } from '../../../theme';

/** A labelled button in the shape of a text field, which opens a picker. */
export function PickerField({
  label,
  value,
  placeholder,
  icon,
  error,
  isDisabled = false,
  onPress,
}: {
  label: string;
  value?: string;
  placeholder: string;
  icon: IconName;
  error?: string;
  isDisabled?: boolean;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <Touchable
        aria-label={`${label}: ${value ?? placeholder}`}
        accessibilityHint={error}
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.box, !!error && styles.invalid, isDisabled && styles.disabled]}
      >
        <Text color={value ? 'text' : 'muted'} style={styles.value}>
          {value ?? placeholder}
        </Text>
        {!isDisabled && <Icon name={icon} size={18} color="muted" />}
      </Touchable>
      {!!error && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.red },
  disabled: { backgroundColor: colors.field },
  value: { flex: 1 },
}));
