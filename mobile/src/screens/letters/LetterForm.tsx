import { formatCount, formatNumber } from '@jobfinch/core/format';
import { countLetterCharacters, MAX_LETTER_CHARACTER_COUNT, type LetterContent } from '@jobfinch/core/letters';
import type { DOMProps } from 'expo/dom';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { LetterTitleField } from './LetterTitleField';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ScreenFooter } from '../../components/ScreenFooter';
import { MAX_FONT_SCALE, Text } from '../../components/Text';
import { FieldError } from '../../components/TextField';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { spacing, useTheme } from '../../theme';
import RichTextEditor from './richText/RichTextEditor';

/** iOS zooms into a focused field whose text is smaller. */
const EDITOR_FONT_SIZE = 16;

// The text scrolls inside the page. A scrolling WebView would move the toolbar away when the keyboard opens.
const WEB_VIEW_PROPS: DOMProps = {
  scrollEnabled: false,
  hideKeyboardAccessoryView: true,
  contentInsetAdjustmentBehavior: 'never',
};

export function LetterForm({
  content,
  onChange,
  action,
}: {
  content: LetterContent;
  onChange: (changes: Partial<LetterContent>) => void;
  action: ComponentProps<typeof Button>;
}): ReactElement {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  // `KeyboardAvoidingView` cannot measure the header's offset while the screen is being pushed.
  const keyboardHeight = useKeyboardHeight();
  const isKeyboardVisible = keyboardHeight > 0;
  const [isTitleFocused, setIsTitleFocused] = useState(false);
  const isTitleHidden = isKeyboardVisible && !isTitleFocused;
  const characterCount = countLetterCharacters(content.body);
  const excessCount = characterCount - MAX_LETTER_CHARACTER_COUNT;
  // Android's WebView applies the system font scale itself.
  const editorFontScale = Platform.OS === 'ios' ? Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE) : 1;

  return (
    <View style={[styles.fill, { paddingBottom: keyboardHeight }]}>
      <View style={styles.content}>
        {/* On a small phone the keyboard leaves room for the text only without the title and the footer. */}
        <View collapsable={false} aria-hidden={isTitleHidden} style={[styles.title, isTitleHidden && styles.hidden]}>
          <LetterTitleField
            value={content.title}
            onChangeText={(title) => onChange({ title })}
            onFocus={() => setIsTitleFocused(true)}
            onBlur={() => setIsTitleFocused(false)}
          />
        </View>
        <View style={styles.fill}>
          <RichTextEditor
            html={content.body}
            theme={theme}
            fontSize={EDITOR_FONT_SIZE * editorFontScale}
            isInvalid={excessCount > 0}
            onChange={(body) => onChange({ body })}
            dom={WEB_VIEW_PROPS}
          />
        </View>
        <View style={styles.statusRow}>
          <View style={styles.lengthStatus}>
            {excessCount > 0 && (
              <FieldError message={`Remove ${formatCount(excessCount, 'character')} to use this letter.`} />
            )}
            <Text variant="caption" color={excessCount > 0 ? 'red' : 'muted'} style={styles.counter}>
              {`${formatNumber(characterCount)} / ${formatNumber(MAX_LETTER_CHARACTER_COUNT)}`}
            </Text>
          </View>
          {/* Android closes the keyboard with its back gesture; iOS has no such control. */}
          {isKeyboardVisible && Platform.OS === 'ios' && (
            <IconButton icon="chevron-down" label="Hide keyboard" onPress={KeyboardController.dismiss} />
          )}
          {isKeyboardVisible && <Button size="small" {...action} />}
        </View>
      </View>
      {!isKeyboardVisible && (
        <ScreenFooter>
          <Button {...action} />
        </ScreenFooter>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, paddingHorizontal: spacing.page },
  title: { paddingTop: spacing.sm, paddingBottom: spacing.gap },
  // The keyboard event can precede `onFocus`, and `display: 'none'` would then unmount the focused native input.
  hidden: { height: 0, paddingTop: 0, paddingBottom: 0, overflow: 'hidden' },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  lengthStatus: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gap },
  counter: { marginLeft: 'auto' },
});
