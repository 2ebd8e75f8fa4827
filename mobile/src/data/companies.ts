import {
  getCompanyOptions,
  listCompaniesInfiniteOptions,
  type CompanyDetail,
  type PageCompanySummary,
} from '@jobfinch/core/api';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { pagingOptions } from './queryClient';

export function useCompanies(searchQuery: string): UseInfiniteQueryResult<InfiniteData<PageCompanySummary>> {
  return useInfiniteQuery({
    ...listCompaniesInfiniteOptions({ query: { q: searchQuery } }),
    ...pagingOptions,
    placeholderData: keepPreviousData,
  });
}

export function useCompany(companyId: number): UseQueryResult<CompanyDetail> {
  return useQuery(getCompanyOptions({ path: { companyId } }));
}
