import { formatMonth } from '@jobfinch/core/format';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MonthGrid, YearGrid } from './calendarGrids';
import { PickerField } from './PickerField';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { spacing } from '../../../theme';

const MIN_FIELD_WIDTH = 130;

export function DateField<Values extends FieldValues>({
  control,
  name,
  dependentName,
  label,
  unit,
  placeholder = 'Choose',
  clearLabel,
  isDisabled = false,
}: {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** A field that is validated again when this one changes. */
  dependentName?: FieldPath<Values>;
  label: string;
  unit: 'month' | 'year';
  placeholder?: string;
  /** Adds a button that sets the value to null. */
  clearLabel?: string;
  /** Shows `placeholder`, and keeps the value for when the field is enabled again. */
  isDisabled?: boolean;
}): ReactElement {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentName } });
  const { fontScale } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  const Grid = unit === 'month' ? MonthGrid : YearGrid;
  const valueText = field.value && (unit === 'month' ? formatMonth(field.value, 'short') : String(field.value));

  function selectValue(value: string | number | null): void {
    field.onChange(value);
    field.onBlur();
    setIsOpen(false);
  }

  return (
    <View style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
      <PickerField
        label={label}
        value={(!isDisabled && valueText) || undefined}
        placeholder={placeholder}
        icon="calendar-outline"
        error={isDisabled ? undefined : fieldState.error?.message}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        footer={clearLabel && <Button variant="secondary" label={clearLabel} onPress={() => selectValue(null)} />}
      >
        <Grid value={field.value} onSelect={selectValue} />
      </Sheet>
    </View>
  );
}

/** Two date fields side by side, or stacked at a large text size. */
export function DateFieldRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  field: { flexGrow: 1, flexShrink: 1 },
});
