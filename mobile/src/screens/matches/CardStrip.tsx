import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useStripLayout } from './useStripLayout';
import { spacing } from '../../theme';

/** A row of cards that scrolls sideways, through the page padding to the screen's edges. */
export function CardStrip({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const { cardWidth } = useStripLayout();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      snapToInterval={cardWidth + spacing.gap}
      decelerationRate="fast"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.page },
  content: { gap: spacing.gap, paddingHorizontal: spacing.page },
});
