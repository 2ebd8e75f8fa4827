import type { CatalogItem } from '@jobfinch/core/api';

import { addCatalogEntries, type CatalogKind, findCatalogItem } from '../clients/catalogs';
import { createApiClient } from '../clients/http';
import type { StackConfig } from '../stack/config';

// Scraped files have thousands of one-off values, which would make the filters unusable.
const MIN_OCCURRENCE_COUNT = 20;
const MAX_NAME_LENGTH = 60;

/** Finds an entry by name or alias. A region must match whole: "York" is not "New York". */
async function findEntryName(config: StackConfig, kind: CatalogKind, value: string): Promise<string | undefined> {
  if (kind === 'regions') return (await findCatalogItem(config, kind, value))?.name;
  const { data } = await createApiClient(config).get<{ items: CatalogItem[] }>(`/catalog/${kind}`, {
    params: { q: value },
  });
  return data.items[0]?.name;
}

/**
 * Returns a function that maps each of `values` to the name of a catalog entry, if there is one.
 * Frequent values that the catalog lacks are added to it.
 */
export async function resolveCatalogNames(
  config: StackConfig,
  kind: CatalogKind,
  values: string[],
): Promise<(value: string) => string | undefined> {
  const occurrences = new Map<string, { value: string; count: number }>();
  for (const value of values.filter(({ length }) => length > 0 && length <= MAX_NAME_LENGTH)) {
    const occurrence = occurrences.get(value.toLowerCase()) ?? { value, count: 0 };
    occurrences.set(value.toLowerCase(), { ...occurrence, count: occurrence.count + 1 });
  }

  const names = new Map<string, string | undefined>();
  const newNames: string[] = [];
  for (const [key, { value, count }] of occurrences) {
    names.set(key, await findEntryName(config, kind, value));
    if (!names.get(key) && count >= MIN_OCCURRENCE_COUNT) {
      names.set(key, value);
      newNames.push(value);
    }
  }
  if (newNames.length > 0) await addCatalogEntries(config, kind, newNames);
  return (value) => names.get(value.toLowerCase());
}
