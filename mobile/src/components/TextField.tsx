import { countCodePoints, formatNumber } from '@jobfinch/core/format';
import { useEffect, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { InputBox, type InputProps } from './InputBox';
import { Text } from './Text';

const COUNTER_THRESHOLD_RATIO = 0.8;

type TextFieldProps = InputProps & {
  label: string;
  error?: string;
  hint?: string;
  /** Maximum length in code points. Unlike `maxLength` it never truncates pasted text; the form's schema rejects it. */
  limit?: number;
  isCounterAlwaysVisible?: boolean;
};

export function FieldError({ message }: { message: string }): ReactElement {
  // iOS has no live regions, and React Native's `Text` ignores `aria-live`.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" variant="caption" weight="medium" color="red">
      {message}
    </Text>
  );
}

export function TextField({
  label,
  error,
  hint,
  limit,
  isCounterAlwaysVisible = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const length = countCodePoints(inputProps.value ?? '');
  const hasCounter = limit !== undefined && (isCounterAlwaysVisible || length >= limit * COUNTER_THRESHOLD_RATIO);
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <InputBox aria-label={label} accessibilityHint={error ?? hint} isInvalid={!!error} {...inputProps} />
      {(!!error || !!hint || hasCounter) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? (
              <FieldError message={error} />
            ) : (
              <Text variant="caption" color="muted">
                {hint}
              </Text>
            )}
          </View>
          {hasCounter && (
            <Text
              variant="caption"
              color={length > limit ? 'red' : 'muted'}
            >{`${formatNumber(length)} / ${formatNumber(limit)}`}</Text>
          )}
        </View>
      )}
    </View>
  );
}

/** A `TextField` bound to the react-hook-form field `name`. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  ...fieldProps
}: Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  footer: { flexDirection: 'row', gap: spacing.gap },
  message: { flex: 1 },
});
