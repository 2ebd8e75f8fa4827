export type MatchKind = 'jobs' | 'trainings';

export type Matches<Match> = { items: Match[]; hasCriteria: boolean };

const CRITERIA_NAMES: Record<MatchKind, string> = { jobs: 'skills or experience', trainings: 'skills' };

/** Tells a user without matches what to add. */
export function describeMissingMatches(kind: MatchKind, hasCriteria: boolean): { title: string; message: string } {
  return hasCriteria
    ? { title: 'No matches right now', message: `Add more ${CRITERIA_NAMES[kind]} to your CV to match more ${kind}.` }
    : { title: `See ${kind} that fit you`, message: `Add ${CRITERIA_NAMES[kind]} to your CV to get matches.` };
}
