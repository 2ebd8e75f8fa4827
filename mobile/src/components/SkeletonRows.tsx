import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { RowGroup } from './ListRow';
import { Skeleton } from './Skeleton';

/** The placeholder of a `RowGroup`, for use inside a `SkeletonGroup`. */
export function SkeletonRows({ count, hasSubtitles = false }: { count: number; hasSubtitles?: boolean }): ReactElement {
  return (
    <RowGroup>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={34} height={34} />
          <View style={styles.lines}>
            <Skeleton width="55%" />
            {hasSubtitles && <Skeleton width="85%" height={12} />}
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingVertical: 10 },
  lines: { flex: 1, gap: spacing.sm, paddingVertical: spacing.xs },
});
