import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type DimensionValue } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { radius, spacing, useTheme } from '../theme';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;

export function Skeleton({
  width = '100%',
  height = 14,
  borderRadius = radius.badge,
}: {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.border }} />;
}

/** Pulses its skeletons together and announces them as one loading indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const steps = [0.5, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    const pulse = Animated.loop(Animated.sequence(steps));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.group, { opacity }]}>
      {children}
    </Animated.View>
  );
}

function SkeletonHeading({ logoSize }: { logoSize: number }): ReactElement {
  return (
    <View style={styles.heading}>
      <Skeleton width={logoSize} height={logoSize} borderRadius={radius.tile} />
      <View style={styles.lines}>
        <Skeleton width="80%" />
        <Skeleton width="50%" />
      </View>
    </View>
  );
}

export function SkeletonCards({ count = 4 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <SkeletonHeading logoSize={44} />
          <Skeleton width="60%" height={24} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function SkeletonDetail(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonHeading logoSize={56} />
      <Skeleton height={120} borderRadius={radius.card} />
      <Skeleton width="40%" height={20} />
      <Skeleton />
      <Skeleton />
      <Skeleton width="70%" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.gap },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  lines: { flex: 1, gap: 10 },
});
