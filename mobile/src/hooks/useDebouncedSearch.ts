import { countCodePoints } from '@jobfinch/core/format';
import { useDebounce } from 'use-debounce';

const MIN_QUERY_LENGTH = 2;
const SEARCH_DEBOUNCE_MS = 300;

/** The query to send for `text`: trimmed and debounced, or '' while `text` is shorter than `minLength`. */
export function useDebouncedSearch(text: string, minLength = MIN_QUERY_LENGTH): string {
  const trimmedText = text.trim();
  const query = countCodePoints(trimmedText) >= minLength ? trimmedText : '';
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  return debouncedQuery;
}
