import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_700Bold_Italic } from '@expo-google-fonts/inter/700Bold_Italic';
import { parseLetterHtml, type LetterParagraph, type LetterSpan } from '@jobfinch/core/letters';
import { useFonts } from 'expo-font';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

const LIST_INDENT = 24;

/** A cover letter's HTML as native text. */
export function LetterText({ html }: { html: string }): ReactElement {
  const paragraphs = useMemo(() => parseLetterHtml(html), [html]);
  // iOS does not slant a font that has no italic face. Only letters use these two, so launch does not wait for them.
  const [hasItalicFonts] = useFonts({ Inter_400Regular_Italic, Inter_700Bold_Italic });

  function renderSpan({ text, isBold, isItalic }: LetterSpan, index: number): ReactElement {
    const italicStyle = isBold ? styles.boldItalic : styles.italic;
    return (
      <Text key={index} weight={isBold ? 'bold' : 'regular'} style={isItalic && hasItalicFonts && italicStyle}>
        {text}
      </Text>
    );
  }

  return (
    <View>
      {paragraphs.map((paragraph, index) => (
        <View key={index} style={[styles.paragraph, { marginTop: getTopMargin(paragraph, paragraphs[index - 1]) }]}>
          {paragraph.listDepth > 0 && (
            <Text align="right" style={[styles.marker, { minWidth: paragraph.listDepth * LIST_INDENT }]}>
              {paragraph.marker}
            </Text>
          )}
          <Text selectable style={styles.text}>
            {paragraph.spans.map(renderSpan)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function getTopMargin(paragraph: LetterParagraph, previousParagraph: LetterParagraph | undefined): number {
  if (!previousParagraph) return 0;
  return paragraph.listDepth > 0 && previousParagraph.listDepth > 0 ? spacing.xs : spacing.gap;
}

const styles = StyleSheet.create({
  paragraph: { flexDirection: 'row' },
  marker: { paddingRight: spacing.sm },
  text: { flex: 1 },
  italic: { fontFamily: 'Inter_400Regular_Italic' },
  boldItalic: { fontFamily: 'Inter_700Bold_Italic' },
});
