import { expect, test } from 'vitest';

import { copyLetterContent, countLetterCharacters, getLetterTitle, isWithinLetterLimits } from './content';

test('counts code points without markup or line breaks', () => {
  expect(countLetterCharacters('<p><strong>a</strong>&amp;<br>🎉</p><p>b</p>')).toBe(4);
});

test.each([
  [60, 5000, true],
  [61, 5000, false],
  [60, 5001, false],
])('a title of %i and a body of %i characters are within the limits: %s', (titleLength, bodyLength, expected) => {
  expect(isWithinLetterLimits({ title: '🎉'.repeat(titleLength), body: `<p>${'x'.repeat(bodyLength)}</p>` })).toBe(
    expected,
  );
});

test('a blank title becomes the default title', () => {
  expect(getLetterTitle({ title: '  ', body: '' })).toBe('Untitled letter');
});

test('the title of a copy stays within the limit', () => {
  expect(copyLetterContent({ title: 'x'.repeat(60), body: '' }).title).toBe(`${'x'.repeat(52)}… (copy)`);
});
