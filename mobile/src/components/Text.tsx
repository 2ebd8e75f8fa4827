import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { fonts, typography, useTheme, type FontWeight, type ForegroundColor, type TextVariant } from '../theme';

export const MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: TextProps & {
  variant?: TextVariant;
  color?: ForegroundColor;
  weight?: FontWeight;
  align?: 'center' | 'right';
}): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
