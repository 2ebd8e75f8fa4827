import {
  listCatalogItems,
  listCatalogItemsOptions,
  listCatalogItemsQueryKey,
  type CatalogItem,
  type CatalogName,
} from '@jobfinch/core/api';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

const CATALOG_PAGE_SIZE = 100;
const CATALOG_STALE_TIME_MS = 10 * 60 * 1000;

/** The catalogs that are small enough to load whole. Skills are searched instead. */
export type ListedCatalog = Exclude<CatalogName, 'skills'>;

async function fetchCatalog(catalog: ListedCatalog): Promise<CatalogItem[]> {
  const items: CatalogItem[] = [];
  let page: string | null | undefined;
  do {
    const { data } = await listCatalogItems({ path: { catalog }, query: { page, pageSize: CATALOG_PAGE_SIZE } });
    items.push(...data.items);
    page = data.nextPage;
  } while (page);
  return items;
}

/** Every entry of `catalog`, by name. */
export function useCatalog(catalog: ListedCatalog): UseQueryResult<CatalogItem[]> {
  return useQuery({
    queryKey: listCatalogItemsQueryKey({ path: { catalog } }),
    queryFn: () => fetchCatalog(catalog),
    staleTime: CATALOG_STALE_TIME_MS,
  });
}

/** The best matches of a debounced `query` by name or alias. An empty query sends no request and has no data. */
export function useCatalogSearch(catalog: CatalogName, query: string): UseQueryResult<CatalogItem[]> {
  return useQuery({
    ...listCatalogItemsOptions({ path: { catalog }, query: { q: query } }),
    select: (page) => page.items,
    enabled: query !== '',
    placeholderData: query === '' ? undefined : keepPreviousData,
    meta: { isTransient: true },
  });
}
