import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { spacing } from '../theme';

/** A longer value takes a whole row, in place of three or more lines in one column. */
const MAX_COLUMN_VALUE_LENGTH = { narrow: 18, regular: 28 };
const MIN_REGULAR_WINDOW_WIDTH = 375;
const MAX_COLUMN_FONT_SCALE = 1.3;

export function Fact({
  icon,
  label,
  value,
  warning,
}: {
  icon: IconName;
  label: string;
  value: string;
  warning?: string;
}): ReactElement {
  const { fontScale, width } = useWindowDimensions();
  const maxValueLength = MAX_COLUMN_VALUE_LENGTH[width < MIN_REGULAR_WINDOW_WIDTH ? 'narrow' : 'regular'];
  const isWide = value.length > maxValueLength || fontScale > MAX_COLUMN_FONT_SCALE;
  return (
    <View accessible style={[styles.fact, isWide && styles.wide]}>
      <View style={styles.icon}>
        <Icon name={icon} color="muted" />
      </View>
      <View style={styles.text}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text weight="semibold">{value}</Text>
        {!!warning && (
          <Text variant="caption" weight="semibold" color="amber">
            {warning}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A card of `Fact`s in two columns. */
export function FactCard({ children }: { children: ReactNode }): ReactElement {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  fact: { flexGrow: 1, flexBasis: '45%', flexDirection: 'row', gap: 10 },
  icon: { paddingTop: 10 },
  wide: { flexBasis: '100%' },
  text: { flex: 1 },
});
