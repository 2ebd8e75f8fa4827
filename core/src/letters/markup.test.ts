import { expect, test } from 'vitest';

import { extractLetterText, parseLetterHtml } from './markup';

test('nested marks combine', () => {
  expect(parseLetterHtml('<p>a<strong>b<em>c</em></strong><i>d</i></p>')[0]?.spans).toEqual([
    { text: 'a', isBold: false, isItalic: false },
    { text: 'b', isBold: true, isItalic: false },
    { text: 'c', isBold: true, isItalic: true },
    { text: 'd', isBold: false, isItalic: true },
  ]);
});

test('numbering continues after a nested list', () => {
  const paragraphs = parseLetterHtml('<ol><li><p>a</p><ul><li>b</li></ul></li><li><p>c</p><p>d</p></li></ol><p>e</p>');

  expect(paragraphs.map(({ listDepth, marker }) => [listDepth, marker])).toEqual([
    [1, '1.'],
    [2, '•'],
    [1, '2.'],
    [1, null],
    [0, null],
  ]);
});

test.each([
  ['an empty paragraph', '<p>a</p><p></p><p>b</p>', 'a\n\nb'],
  ['a line break', '<p>a<br>b</p>', 'a\nb'],
  ['entities', '<p>R&amp;D &lt;b&gt; &amp;lt; "王芳" 🎉</p>', 'R&D <b> &lt; "王芳" 🎉'],
  ['text outside a paragraph', 'a <b>b</b>', 'a b'],
  ['whitespace between blocks', '<ul>\n  <li>a</li>\n</ul>\n<p>b</p>', 'a\nb'],
])('extracts the text of %s', (_name, html, expected) => {
  expect(extractLetterText(html)).toBe(expected);
});
