import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../theme';
import { playSelectionHaptic } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;
/** The share of the track that is divided evenly. Longer labels take the rest. */
const EVEN_WIDTH_PERCENT = 92;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
}: {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches the content below; `radio` is a form value. */
  role?: 'tab' | 'radio';
}): ReactElement {
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-label={option.label}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[styles.target, { minWidth: `${EVEN_WIDTH_PERCENT / options.length}%` }]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'muted'}
                maxFontSizeMultiplier={1.4}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: isDark ? colors.surface : colors.field,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control - TRACK_PADDING,
  },
  selected: { backgroundColor: isDark ? colors.border : colors.surface, boxShadow: '0 1px 3px rgba(12, 15, 24, 0.16)' },
}));
