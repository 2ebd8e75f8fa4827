import { countCodePoints } from '@jobfinch/core/format';
import { useDebounce } from 'use-debounce';

const MIN_QUERY_LENGTH = 2;
const SEARCH_DEBOUNCE_MS = 300;

/** The query to send for `text`: trimmed, or '' while it is shorter than `minLength`. */
export function getSearchQuery(text: string, minLength = MIN_QUERY_LENGTH): string {
  const trimmedText = text.trim();
  return countCodePoints(trimmedText) >= minLength ? trimmedText : '';
}

export function useDebouncedSearch(text: string, minLength = MIN_QUERY_LENGTH): string {
  const [query] = useDebounce(getSearchQuery(text, minLength), SEARCH_DEBOUNCE_MS);
  return query;
}
