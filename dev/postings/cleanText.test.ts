import { expect, test } from 'vitest';

import { cleanText } from './cleanText';

test.each([
  ['decodes HTML entities', 'R&amp;D &gt; sales', 'R&D > sales'],
  ['keeps an ampersand that starts no entity', 'print&copy shop', 'print&copy shop'],
  ['repairs UTF-8 that was decoded as Windows-1252', 'â€œCafÃ©â€\x9d', '“Café”'],
  ['repairs text that was decoded wrongly twice', 'Ã¢â‚¬Â¢ item', '• item'],
  ['keeps correct accents', 'Château, SÃO PAULO, Αθήνα', 'Château, SÃO PAULO, Αθήνα'],
  ['converts line separators to line feeds', 'a\u2028b\r\nc', 'a\nb\nc'],
  ['removes control characters', 'a\x00b\x1a', 'ab'],
])('%s', (_title, text, expected) => {
  expect(cleanText(text)).toBe(expected);
});
