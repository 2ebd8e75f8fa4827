import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { lightTheme, sizes, spacing, useTheme } from '../theme';
import { Touchable } from './Touchable';

/** The platform's switch at the end of a row of `children`. A press anywhere in the row toggles it. */
export function Toggle({
  label,
  isOn,
  onChange,
  isDisabled,
  children,
}: {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  // The targets serve touch only: for screen readers and keyboards, the switch is the one control.
  const targetProps = {
    role: 'none',
    accessible: false,
    importantForAccessibility: 'no',
    tabIndex: -1,
    disabled: isDisabled,
    onPress: () => onChange(!isOn),
  } as const;
  return (
    <View style={styles.row}>
      <Touchable {...targetProps} style={styles.content}>
        {children}
      </Touchable>
      <View style={styles.switchCell}>
        <Touchable {...targetProps} style={StyleSheet.absoluteFill} />
        <Switch
          // The native switch ignores `aria-label`.
          accessibilityLabel={label}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          // The dark theme's `muted` is as light as its accent, and would look switched on.
          trackColor={{ false: lightTheme.colors.muted, true: colors.accent }}
          thumbColor={lightTheme.colors.surface}
          style={styles.switch}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: 10,
    paddingRight: spacing.sm,
  },
  switchCell: { flexDirection: 'row' },
  // The iOS default is `flex-start`, which would override an `alignItems` of the cell.
  switch: { alignSelf: 'center' },
});
