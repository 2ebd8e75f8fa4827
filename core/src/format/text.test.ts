import { expect, it } from 'vitest';

import {
  countCodePoints,
  foldText,
  formatCount,
  getInitials,
  joinFacts,
  preventLineBreaks,
  truncateText,
} from './text';

it('counts an emoji as one code point', () => {
  expect(countCodePoints('a🎉')).toBe(2);
});

it.each([
  ['🎉🎉🎉', '🎉🎉🎉'],
  ['🎉🎉🎉🎉', '🎉🎉…'],
])('truncates %s to three code points', (text, expected) => {
  expect(truncateText(text, 3)).toBe(expected);
});

it.each([
  ['Harbour Health Trust', 'HH'],
  ['Northwave', 'N'],
  ['DEPARTMENT OF FINANCE', 'DF'],
  ['The Nguyen', 'TN'],
  ['Moss & (Vale)', 'MV'],
  ['  élodie  Иванова', 'ÉИ'],
  ['🎉', ''],
])('gives %j the initials %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it.each([
  [0, '0 jobs'],
  [1, '1 job'],
  [1284, '1,284 jobs'],
])('formats the count %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'job')).toBe(expected);
});

it('omits empty parts when it joins facts', () => {
  expect(joinFacts('Northwave', null, '', 'Leeds')).toBe('Northwave · Leeds');
});

it('folds case and accents', () => {
  expect(foldText('Ynys Môn')).toBe('ynys mon');
});

it('removes every break opportunity from a date range', () => {
  expect(preventLineBreaks('1 – 3 May')).toBe('1\u00a0–\u2060\u00a03\u00a0May');
});
