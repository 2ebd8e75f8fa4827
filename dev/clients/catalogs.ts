import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { CatalogItem } from '@jobfinch/core/api';

import { createApiClient, fetchAllItems } from './http';
import type { StackConfig } from '../stack/config';
import { runOperatorCommand } from '../stack/operatorSession';
import { ROOT_DIRECTORY } from '../stack/paths';

const SAMPLE_REGIONS_PATH = path.join(ROOT_DIRECTORY, 'dev/sample/data/regions.csv');

export type CatalogKind = 'skills' | 'industries' | 'regions' | 'categories';

// A process uses one `StackConfig`, so `kind` is a sufficient key.
const cachedCatalogs = new Map<CatalogKind, Promise<CatalogItem[]>>();

export function fetchCatalog(config: StackConfig, kind: CatalogKind): Promise<CatalogItem[]> {
  const items = cachedCatalogs.get(kind) ?? fetchAllItems<CatalogItem>(createApiClient(config), `/catalog/${kind}`);
  cachedCatalogs.set(kind, items);
  return items;
}

export async function findCatalogItem(
  config: StackConfig,
  kind: CatalogKind,
  name: string,
): Promise<CatalogItem | undefined> {
  const items = await fetchCatalog(config, kind);
  return items.find((item) => item.name.toLowerCase() === name.toLowerCase());
}

export async function getCatalogId(config: StackConfig, kind: CatalogKind, name: string): Promise<string> {
  const item = await findCatalogItem(config, kind, name);
  if (!item) throw new Error(`The ${kind} catalog has no entry named "${name}".`);
  return item.id;
}

export function getCatalogIds(config: StackConfig, kind: CatalogKind, names: string[]): Promise<string[]> {
  return Promise.all(names.map((name) => getCatalogId(config, kind, name)));
}

/** Loads the starter catalogs and the sample regions. */
export async function loadBaseCatalogs(config: StackConfig): Promise<void> {
  await runOperatorCommand(config, ['load-starter-catalogs']);
  await runOperatorCommand(config, ['import-catalog', 'regions', SAMPLE_REGIONS_PATH]);
  cachedCatalogs.clear();
}

export async function addCatalogEntries(config: StackConfig, kind: CatalogKind, names: string[]): Promise<void> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'jobfinch-'));
  const csvPath = path.join(temporaryDirectory, `${kind}.csv`);
  try {
    await writeFile(csvPath, ['name', ...names.map((name) => `"${name.replaceAll('"', '""')}"`)].join('\n'));
    await runOperatorCommand(config, ['import-catalog', kind, csvPath]);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
  cachedCatalogs.delete(kind);
}
