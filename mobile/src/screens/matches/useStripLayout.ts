import { useWindowDimensions } from 'react-native';

const MIN_CARD_WIDTH = 256;
/** The page padding, the gap and the start of the next card. */
const RESERVED_WIDTH = 64;
const MAX_SINGLE_LINE_FONT_SCALE = 1.2;

/** Returns the width of a `CardStrip` card and the line limit of its titles. Both grow with the text size. */
export function useStripLayout(): { cardWidth: number; lineCount: number } {
  const { fontScale, width } = useWindowDimensions();
  return {
    cardWidth: Math.max(MIN_CARD_WIDTH, Math.min(MIN_CARD_WIDTH * fontScale, width - RESERVED_WIDTH)),
    lineCount: fontScale > MAX_SINGLE_LINE_FONT_SCALE ? 3 : 1,
  };
}
