import { act, renderHook } from '@testing-library/react-native';

import { useDebouncedSearch } from './useDebouncedSearch';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['qa', 299, ''],
  ['qa', 300, 'qa'],
  [' qa ', 300, 'qa'],
  ['q ', 300, ''],
  ['🎉', 300, ''],
])('turns %j after %i ms into the query %j', (text, elapsedMs, expected) => {
  const { result, rerender } = renderHook((value: string) => useDebouncedSearch(value), { initialProps: '' });

  rerender(text);
  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expected);
});
