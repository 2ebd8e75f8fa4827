import { MAX_NAME_LENGTH, type SubscriptionFormValues } from './form';
import type { CatalogItem, SubscriptionDetail, SubscriptionFrequency } from '../api';
import { formatCount, JOB_TYPE_LABELS, joinFacts, truncateText } from '../format';

const MAX_LISTED_NAME_COUNT = 3;
const SUGGESTED_NAME_PART_COUNT = 2;

export const FREQUENCY_LABELS: Record<SubscriptionFrequency, string> = {
  instant: 'Right away',
  daily: 'Daily at 09:00',
};

function formatAlternatives(items: { name: string }[]): string {
  const names = items.map(({ name }) => name);
  if (names.length <= MAX_LISTED_NAME_COUNT) return names.join(' or ');
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT - 1);
  return `${listedNames.join(', ')} or ${names.length - listedNames.length} more`;
}

/** "SQL or Python · Manchester · Full-time". */
export function summarizeCriteria(subscription: SubscriptionDetail): string {
  const { keywords, skills, categories, companies, industries, regions } = subscription;
  const types = subscription.types.map((type) => ({ name: JOB_TYPE_LABELS[type] }));
  const groups = [skills, categories, companies, industries, regions, types];
  return joinFacts(keywords && `“${keywords}”`, ...groups.map(formatAlternatives));
}

/** Returns a name made of the first criteria. `catalogItems` supplies the names of industries and regions. */
export function suggestName(values: SubscriptionFormValues, catalogItems: CatalogItem[]): string {
  const catalogIds = [...values.industryIds, ...values.regionIds];
  const parts = [
    values.keywords.trim().replace(/^\p{Ll}(?!\p{Lu})/u, (initial) => initial.toUpperCase()),
    ...values.topics.map(({ name }) => name),
    ...catalogIds.map((id) => catalogItems.find((item) => item.id === id)?.name),
    ...values.types.map((type) => JOB_TYPE_LABELS[type]),
  ];
  const name = parts.filter(Boolean).slice(0, SUGGESTED_NAME_PART_COUNT).join(', ');
  return truncateText(name || 'My job alert', MAX_NAME_LENGTH);
}

export function formatMatchCount(count: number): string {
  if (count === 0) return 'No open jobs match right now';
  return `${formatCount(count, 'open job matches', 'open jobs match')} right now`;
}
