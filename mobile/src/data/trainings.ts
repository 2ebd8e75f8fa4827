import {
  getTrainingOptions,
  listTrainingsInfiniteOptions,
  type PageTrainingSummary,
  type TrainingDetail,
  type TrainingFormat,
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

export function useTrainings(
  searchQuery: string,
  formats: TrainingFormat[],
): UseInfiniteQueryResult<InfiniteData<PageTrainingSummary>> {
  return useInfiniteQuery({
    ...listTrainingsInfiniteOptions({ query: { q: searchQuery, format: formats } }),
    ...pagingOptions,
    placeholderData: keepPreviousData,
  });
}

export function useTraining(trainingId: number): UseQueryResult<TrainingDetail> {
  return useQuery(getTrainingOptions({ path: { trainingId } }));
}
