import type { SearchSuggestion } from '@jobfinch/core/api';
import { foldText } from '@jobfinch/core/format';
import type { ReactElement } from 'react';

import { buildCriteria } from './criteria';
import { SearchMenu } from './SearchMenu';
import type { IconName } from '../../components/Icon';
import { useSearchSuggestions } from '../../data/jobs';
import type { JobFilters } from '../../stores/jobSearch';

/** All of them fit above the keyboard of a small phone. */
const MAX_SUGGESTION_COUNT = 4;

const SUGGESTION_KINDS: Record<SearchSuggestion['kind'], { icon: IconName; note?: string }> = {
  title: { icon: 'search-outline' },
  skill: { icon: 'sparkles-outline', note: 'Skill' },
  company: { icon: 'business-outline', note: 'Company' },
};

export function SearchSuggestions({
  query,
  filters,
  onSelect,
}: {
  query: string;
  filters: JobFilters;
  onSelect: (text: string) => void;
}): ReactElement | null {
  const { data: suggestions = [], isPaused } = useSearchSuggestions(buildCriteria(query, filters));
  const entries = suggestions
    .filter(({ text }) => foldText(text) !== foldText(query))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ text, kind }) => ({ text, ...SUGGESTION_KINDS[kind] }));
  return entries.length > 0 && !isPaused ? (
    <SearchMenu label="Suggestions" entries={entries} onSelect={onSelect} />
  ) : null;
}
