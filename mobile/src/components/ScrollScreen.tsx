import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { spacing } from '../theme';
import { ScreenFooter } from './ScreenFooter';

/** Padded scrolling content with an optional fixed footer. A screen with text inputs uses `FormScreen`. */
export function ScrollScreen({
  children,
  footer,
  onRefresh,
}: {
  children: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}): ReactElement {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <View style={styles.screen}>
      <ScrollView
        tabIndex={0}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) }]}
      >
        {children}
      </ScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: spacing.gap, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
});
