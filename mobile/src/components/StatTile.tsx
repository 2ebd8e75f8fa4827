import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

export function StatTile({ value, label }: { value: string | number; label: string }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
      <Card style={styles.card}>
        <Text variant="heading">{value}</Text>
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
  // Three tiles share a row equally; at a large text size they wrap and do not clip.
  tile: { flexGrow: 1, minWidth: '28%' },
  card: { gap: 0, paddingLeft: spacing.gap, paddingRight: spacing.xs, paddingVertical: 10 },
});
