import {
  getSkillGapOptions,
  listJobMatchesOptions,
  listSkillSuggestionsOptions,
  listTrainingMatchesOptions,
  type JobMatches,
  type PageSkillSuggestion,
  type SkillGap,
  type TrainingMatches,
} from '@jobfinch/core/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useIsSignedIn } from '../stores/session';

export function useJobMatches(): UseQueryResult<JobMatches> {
  return useQuery({ ...listJobMatchesOptions(), enabled: useIsSignedIn() });
}

export function useTrainingMatches(): UseQueryResult<TrainingMatches> {
  return useQuery({ ...listTrainingMatchesOptions(), enabled: useIsSignedIn() });
}

export function useSkillSuggestions(): UseQueryResult<PageSkillSuggestion> {
  return useQuery({ ...listSkillSuggestionsOptions(), enabled: useIsSignedIn() });
}

export function useSkillGap(jobId: number): UseQueryResult<SkillGap> {
  return useQuery({ ...getSkillGapOptions({ path: { jobId } }), enabled: useIsSignedIn() });
}
