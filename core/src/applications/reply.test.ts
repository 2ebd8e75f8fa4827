import { expect, test } from 'vitest';

import { buildReplyUrl } from './reply';

test('the job title reaches the subject unchanged', () => {
  const { searchParams } = new URL(buildReplyUrl('sam@example.com', 'R&D lead, C++ (Zürich)'));

  expect([...searchParams]).toEqual([['subject', 'Re: my application for R&D lead, C++ (Zürich)']]);
});

test('an address cannot add a header', () => {
  const { searchParams } = new URL(buildReplyUrl('sam?bcc=kim@example.com', 'Analyst'));

  expect([...searchParams.keys()]).toEqual(['subject']);
});
