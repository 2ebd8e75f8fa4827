import { darkTheme, lightTheme, type Tone } from './palettes';

const MIN_CONTRAST_RATIO = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function getLuminance(hexColor: string): number {
  return LUMINANCE_WEIGHTS.reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, fills }) => {
  it.each(['text', 'muted', 'accent'] as const)('gives %s enough contrast on every neutral background', (color) => {
    for (const background of [colors.background, colors.surface, colors.field]) {
      expect(getContrastRatio(colors[color], background)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    }
  });

  it.each(Object.keys(fills) as Tone[])('gives %s enough contrast on its fill', (tone) => {
    expect(getContrastRatio(colors[tone], fills[tone])).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
