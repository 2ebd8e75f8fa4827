import type { SubscriptionTopics } from '../api';

/** A criterion that the editor's search field finds. */
export type Topic =
  { kind: 'company'; id: number; name: string } | { kind: 'skill' | 'category'; id: string; name: string };

export function listTopics({ skills, categories, companies }: SubscriptionTopics): Topic[] {
  return [
    ...skills.map(({ id, name }): Topic => ({ kind: 'skill', id, name })),
    ...categories.map(({ id, name }): Topic => ({ kind: 'category', id, name })),
    ...companies.map(({ id, name }): Topic => ({ kind: 'company', id, name })),
  ];
}

export function getTopicKey({ kind, id }: Topic): string {
  return `${kind}:${id}`;
}
