import { replaceEqualDeep } from '@tanstack/react-query';

export function isDeepEqual(first: unknown, second: unknown): boolean {
  return replaceEqualDeep(first, second) === first;
}
