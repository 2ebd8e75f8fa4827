import type { JobCriteria } from '../../data/jobs';
import type { JobFilters } from '../../stores/jobSearch';

/** Values are sorted, so that the order of selection does not create another cache entry. */
export function buildCriteria(query: string, { industryIds, regionIds, types }: JobFilters): JobCriteria {
  return {
    q: query || undefined,
    industryId: [...industryIds].sort(),
    regionId: [...regionIds].sort(),
    type: [...types].sort(),
  };
}
