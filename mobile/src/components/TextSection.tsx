import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LongText } from './LongText';
import { SectionHeader } from './SectionHeader';
import { spacing } from '../theme';

export function TextSection({ title, text }: { title: string; text: string }): ReactElement | null {
  if (!text.trim()) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      <LongText text={text} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, marginTop: spacing.sm } });
