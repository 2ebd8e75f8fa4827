import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomInset } from '../hooks/useBottomInset';
import { sizes, spacing } from '../theme';
import { ScreenFooter } from './ScreenFooter';

/** Space below the caret for the field's border and its error line. */
const CARET_CLEARANCE = 56;

/** A scrolling form that keeps the focused field and the footer above the keyboard. */
export function FormScreen({
  children,
  footer,
  hasButtonBelowField = false,
}: {
  children: ReactNode;
  footer?: ReactNode;
  /** Also keeps a button that follows the focused field above the keyboard. */
  hasButtonBelowField?: boolean;
}): ReactElement {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const buttonClearance = hasButtonBelowField ? sizes.button + spacing.page : 0;
  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={CARET_CLEARANCE + buttonClearance + (footer ? footerHeight - bottomInset : 0)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        // The keyboard covers the home bar, so the footer's inset moves behind it.
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: spacing.page, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
});
