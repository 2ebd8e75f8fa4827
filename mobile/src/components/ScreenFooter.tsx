import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { createStyles, spacing } from '../theme';

/** The bar that holds a screen's main action above the home bar. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return <View style={[styles.footer, { paddingBottom: bottomInset + spacing.gap }]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
