import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useStripLayout } from './useStripLayout';

test.each([
  { width: 390, fontScale: 1, cardWidth: 256, lineCount: 1 },
  { width: 390, fontScale: 2, cardWidth: 326, lineCount: 3 },
  { width: 320, fontScale: 2, cardWidth: 256, lineCount: 3 },
])('fits a $width-point screen at font scale $fontScale', ({ width, fontScale, ...expectedLayout }) => {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });

  expect(renderHook(useStripLayout).result.current).toEqual(expectedLayout);
});
