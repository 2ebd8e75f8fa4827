import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState, type ComponentType, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStyles, fonts, radius, sizes, spacing, typography, useTheme } from '../theme';
import { IsInSheetContext } from './Sheet';
import { MAX_FONT_SCALE } from './Text';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** The outlined text input that `TextField` and `SearchField` share. */
export function InputBox({
  leading,
  trailing,
  isInvalid = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputProps & { leading?: ReactNode; trailing?: ReactNode; isInvalid?: boolean }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = (useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput) as ComponentType<InputProps>;
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <Input
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, !!leading && styles.afterLeading, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Padding and border add up to 2 in both states, so focus does not move the text.
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.red },
  leading: { paddingLeft: spacing.gap },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  afterLeading: { paddingHorizontal: spacing.sm },
  multiline: {
    minHeight: 124,
    maxHeight: 240,
    paddingVertical: spacing.gap,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
