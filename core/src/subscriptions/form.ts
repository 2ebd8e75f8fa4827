import { z } from 'zod';

import { listTopics, type Topic } from './topics';
import {
  getMaxLength,
  zSubscriptionInput,
  type SubscriptionCriteria,
  type SubscriptionDetail,
  type SubscriptionInput,
} from '../api';
import { isDeepEqual } from '../utilities';

export const MAX_NAME_LENGTH = getMaxLength(zSubscriptionInput.shape.name);
export const MAX_KEYWORDS_LENGTH = getMaxLength(zSubscriptionInput.shape.keywords);

export type SubscriptionPrefill = Pick<SubscriptionCriteria, 'keywords' | 'industryIds' | 'regionIds' | 'types'>;

export const subscriptionFormSchema = zSubscriptionInput
  .omit({ companyIds: true, skillIds: true, categoryIds: true })
  // An empty name is valid here, because the editor replaces it with a suggested one.
  .extend({ name: z.string().trim().max(MAX_NAME_LENGTH), topics: z.array(z.custom<Topic>()) });

export type SubscriptionFormValues = z.output<typeof subscriptionFormSchema>;

const EMPTY_VALUES: SubscriptionFormValues = {
  name: '',
  topics: [],
  keywords: '',
  industryIds: [],
  regionIds: [],
  types: [],
  frequency: 'instant',
  active: true,
};

export function buildFormValues(
  subscription: SubscriptionDetail | undefined,
  prefill?: SubscriptionPrefill,
): SubscriptionFormValues {
  if (!subscription) return { ...EMPTY_VALUES, ...prefill };
  const { name, keywords, industryIds, regionIds, types, frequency, active } = subscription;
  return { name, topics: listTopics(subscription), keywords, industryIds, regionIds, types, frequency, active };
}

export function extractCriteria(values: SubscriptionFormValues): Required<SubscriptionCriteria> {
  const { topics, keywords, industryIds, regionIds, types } = values;
  return {
    companyIds: topics.flatMap((topic) => (topic.kind === 'company' ? topic.id : [])),
    skillIds: topics.flatMap((topic) => (topic.kind === 'skill' ? topic.id : [])),
    categoryIds: topics.flatMap((topic) => (topic.kind === 'category' ? topic.id : [])),
    keywords: keywords.trim(),
    industryIds,
    regionIds,
    types,
  };
}

export function hasCriteria(criteria: Required<SubscriptionCriteria>): boolean {
  return Object.values(criteria).some((values) => values.length > 0);
}

export function buildSubscriptionInput(values: SubscriptionFormValues, suggestedName: string): SubscriptionInput {
  const { name, frequency, active } = values;
  return { ...extractCriteria(values), name: name || suggestedName, frequency, active };
}

/** Returns the entry of `subscriptions` that has exactly the fields of `input`. */
export function findSubscription(
  subscriptions: SubscriptionDetail[],
  input: SubscriptionInput,
): SubscriptionDetail | undefined {
  return subscriptions.find((subscription) => isDeepEqual(subscription, { ...subscription, ...input }));
}
