export { createStyles } from './createStyles';
export { opacity, radius, sizes, spacing } from './metrics';
export { lightTheme, type ForegroundColor, type Theme, type Tone } from './palettes';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { fontAssets, fonts, typography, type FontWeight, type TextVariant } from './typography';
