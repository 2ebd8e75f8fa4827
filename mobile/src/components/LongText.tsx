import { parseTextBlocks, type TextBlock } from '@jobfinch/core/format';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

const ITEM_GAP = 6;

/** An employer's plain text, laid out as paragraphs, subheadings and list items. */
export function LongText({ text }: { text: string }): ReactElement {
  const blocks = useMemo(() => parseTextBlocks(text), [text]);
  return (
    <View>
      {blocks.map((block, index) => (
        <View key={index} style={{ marginTop: getTopMargin(block, blocks[index - 1]) }}>
          <Block block={block} />
        </View>
      ))}
    </View>
  );
}

function getTopMargin(block: TextBlock, previousBlock: TextBlock | undefined): number {
  if (!previousBlock) return 0;
  if (block.kind === 'heading') return spacing.page;
  return block.kind === 'item' || previousBlock.kind === 'heading' ? ITEM_GAP : spacing.gap;
}

function Block({ block }: { block: TextBlock }): ReactElement {
  if (block.kind !== 'item') {
    const isHeading = block.kind === 'heading';
    return (
      <Text role={isHeading ? 'heading' : undefined} selectable weight={isHeading ? 'semibold' : 'regular'}>
        {block.text}
      </Text>
    );
  }
  return (
    <View style={styles.item}>
      <Text aria-hidden={block.marker === '•'} align="center" style={styles.marker}>
        {block.marker}
      </Text>
      <Text selectable style={styles.itemText}>
        {block.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: 6 },
  marker: { minWidth: 14 },
  itemText: { flex: 1 },
});
