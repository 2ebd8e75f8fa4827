import { expect, test } from 'vitest';

import { parsePostings } from './readPostings';

const VALID_LINE = JSON.stringify({ title: 'Baker', description: 'Bake bread.' });

test('treats a missing key as empty text', () => {
  expect(parsePostings(VALID_LINE).postings).toMatchObject([{ title: 'Baker', company: '' }]);
});

test('does not split a record at U+2028', () => {
  expect(parsePostings('{"title": "Baker", "description": "Mix\u2028Bake"}').postings).toHaveLength(1);
});

test('refuses a blank title, with its line number', () => {
  const { refusals } = parsePostings(`${VALID_LINE}\n\n{"title": " ", "description": "Text"}\n`);
  expect(refusals).toEqual([{ lineNumber: 3, reason: 'title is empty' }]);
});

test('continues after a line that is not JSON', () => {
  expect(parsePostings(`{\n${VALID_LINE}`)).toMatchObject({
    postings: [{ lineNumber: 2 }],
    refusals: [{ lineNumber: 1 }],
  });
});

test('gives a posting the same externalId on any line', () => {
  const [first, second] = parsePostings(`${VALID_LINE}\n${VALID_LINE}`).postings;
  expect(second!.externalId).toBe(first!.externalId);
});
