import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';

/** Narrow enough to show the start of the next card on a 320-point screen. */
export const STRIP_CARD_WIDTH = 256;

/** A row of cards that scrolls sideways, through the page padding to the screen's edges. */
export function CardStrip({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      snapToInterval={STRIP_CARD_WIDTH + spacing.gap}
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
