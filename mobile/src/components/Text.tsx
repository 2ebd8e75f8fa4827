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
  const { lineHeight, ...font } = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        font,
        // iOS does not shrink a fixed line height, so a rounding error in the frame would reduce the font to 4 points.
        !textProps.adjustsFontSizeToFit && { lineHeight },
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
