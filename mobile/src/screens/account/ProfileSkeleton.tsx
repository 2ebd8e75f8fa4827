import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { SkeletonRows } from '../../components/SkeletonRows';
import { radius, sizes, spacing } from '../../theme';

export function ProfileSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card style={styles.card}>
        <View style={styles.row}>
          <Skeleton width={60} height={60} borderRadius={radius.pill} />
          <View style={styles.lines}>
            <Skeleton width="60%" height={18} />
            <Skeleton width="80%" />
          </View>
        </View>
        <Skeleton width="45%" height={18} />
        <Skeleton height={8} />
        <Skeleton width="55%" />
        <Skeleton height={sizes.touchTarget} borderRadius={radius.control} />
      </Card>
      <SkeletonRows count={4} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  lines: { flex: 1, gap: spacing.sm },
});
