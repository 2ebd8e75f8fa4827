import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme, type ForegroundColor } from '../theme';

export function ProgressBar({
  percent,
  label,
  color = 'accent',
  height = 8,
}: {
  percent: number;
  label: string;
  color?: ForegroundColor;
  height?: number;
}): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
    >
      <Bar
        progress={percent / 100}
        animated={!isMotionReduced}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={colors[color]}
        unfilledColor={colors.border}
      />
    </View>
  );
}
