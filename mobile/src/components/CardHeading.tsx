import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** A logo or tile, with the lines of text in `children` beside it. */
export function CardHeading({ leading, children }: { leading: ReactNode; children: ReactNode }): ReactElement {
  return (
    <View style={styles.heading}>
      {leading}
      <View style={styles.lines}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.gap },
  lines: { flex: 1, justifyContent: 'center' },
});
