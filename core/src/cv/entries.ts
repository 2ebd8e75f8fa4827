import type { CatalogItem, Education, Experience, Language } from '../api';
import type { CvContent } from './content';

type DatedEntry = Experience | Education;

/** Sorts after every month and year. */
const OPEN_END = '9999';

export function getEntryId({ id }: { id: string }): string {
  return id;
}

/** A language has no id, so that the same language added on two devices is one entry. */
export function getLanguageId({ name }: Pick<Language, 'name'>): string {
  return name.trim().toLowerCase();
}

export function hasEndBeforeStart({ start, end }: Pick<DatedEntry, 'start' | 'end'>): boolean {
  return start !== null && end !== null && end < start;
}

function getRecencyKey(entry: DatedEntry): string {
  const isOngoing = 'current' in entry ? entry.current : entry.start !== null && entry.end === null;
  return [isOngoing ? OPEN_END : (entry.end ?? entry.start), entry.start].join('');
}

export function sortNewestFirst<Entry extends DatedEntry>(entries: Entry[]): Entry[] {
  return [...entries].sort((first, second) => getRecencyKey(second).localeCompare(getRecencyKey(first)));
}

/** Replaces the entry whose id is `replacedId` with `entry`, or appends `entry` if there is none. */
export function upsertEntry<Entry>(
  entries: Entry[],
  entry: Entry,
  getId: (entry: Entry) => string,
  replacedId = getId(entry),
): Entry[] {
  if (!entries.some((existing) => getId(existing) === replacedId)) return [...entries, entry];
  return entries.map((existing) => (getId(existing) === replacedId ? entry : existing));
}

export function addSkill(cv: CvContent, { id, name }: CatalogItem, index = cv.skills.length): CvContent {
  if (cv.skills.some((skill) => skill.id === id)) return cv;
  return { ...cv, skills: [...cv.skills.slice(0, index), { id, name }, ...cv.skills.slice(index)] };
}

export function removeSkill(cv: CvContent, skillId: string): CvContent {
  return { ...cv, skills: cv.skills.filter((skill) => skill.id !== skillId) };
}
