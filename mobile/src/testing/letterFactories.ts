import type { CoverLetter } from '@jobfinch/core/api';

export function buildLetter(fields: Partial<CoverLetter> = {}): CoverLetter {
  return {
    id: 7,
    title: 'Analyst roles',
    body: '<p>Dear team,</p>',
    excerpt: 'Dear team,',
    characterCount: 10,
    version: 1,
    updatedAt: '2027-01-05T09:00:00Z',
    ...fields,
  };
}

/** An `api` reply that returns the request's title and body as the letter `id`. */
export function createLetterReply(id: number): (request: { data?: string }) => [number, CoverLetter] {
  return ({ data = '{}' }) => {
    const { title, body, version = 0 } = JSON.parse(data);
    return [200, buildLetter({ id, title, body, version: version + 1 })];
  };
}
