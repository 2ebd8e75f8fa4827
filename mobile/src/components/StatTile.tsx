import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { spacing } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

const MIN_TILE_WIDTH = 88;

/** The tiles of a `StatRow` share its width equally, and wrap at a large text size. */
export function StatTile({ value, label }: { value: string | number; label: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Card style={[styles.card, isNarrowScreen && styles.narrowCard]}>
        <Text variant={isNarrowScreen ? 'section' : 'heading'}>{value}</Text>
        <Text variant="caption" color="muted">
          {label}
        </Text>
      </Card>
    </View>
  );
}

export function StatRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 0, paddingLeft: spacing.gap, paddingRight: spacing.xs, paddingVertical: 10 },
  narrowCard: { alignItems: 'center', paddingLeft: spacing.xs },
});
