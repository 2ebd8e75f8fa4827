import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../../components/Button';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../theme';

/** A heading above cards, with the top margin of a `TextSection`. */
export function CompanySection({
  title,
  action,
  children,
}: {
  title: string;
  action?: Action;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} action={action} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.gap, marginTop: spacing.sm } });
