import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from '../theme';

/** A visible label above controls that are not a `TextField`. */
export function FieldGroup({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      <Text variant="label">{label}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs } });
