import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme, type ForegroundColor } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({
  name,
  size = 20,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
