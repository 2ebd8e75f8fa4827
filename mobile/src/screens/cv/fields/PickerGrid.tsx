import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '../../../components/haptics';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, radius, sizes, spacing } from '../../../theme';

type PageButton = { label: string; isDisabled: boolean; onPress: () => void };

/** One page of years or months, between buttons that turn the page. */
export function PickerGrid({
  heading,
  previous,
  next,
  options,
  selectedValue,
  onSelect,
}: {
  heading: ReactNode;
  previous: PageButton;
  next: PageButton;
  options: { value: number; label: string; accessibilityLabel?: string }[];
  selectedValue?: number | null;
  onSelect: (value: number) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.header}>
        <IconButton icon="chevron-back" {...previous} />
        {heading}
        <IconButton icon="chevron-forward" {...next} />
      </View>
      <View role="radiogroup" style={styles.grid}>
        {options.map(({ value, label, accessibilityLabel }) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={accessibilityLabel}
            aria-checked={value === selectedValue}
            onPress={() => {
              playSelectionHaptic();
              onSelect(value);
            }}
            style={[styles.cell, value === selectedValue && styles.selectedCell]}
          >
            <Text weight="semibold" color={value === selectedValue ? 'onAccent' : 'text'}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  selectedCell: { backgroundColor: colors.accent },
}));
