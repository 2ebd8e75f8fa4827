import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createStyles, radius, spacing, useTheme } from '../theme';

/** Overlays the top of its parent, whose content is about to be replaced. */
export function FloatingSpinner({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.spinner}>
      <ActivityIndicator aria-hidden color={colors.accent} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  spinner: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    pointerEvents: 'none',
    padding: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
