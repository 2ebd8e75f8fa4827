// Three-way merges. `local` and `remote` were both edited from `base`, and `local` wins where both changed.

import type { Education, Experience } from '../api';
import type { CvContent } from './content';
import { getEntryId, getLanguageId, hasEndBeforeStart, sortNewestFirst } from './entries';
import { isDeepEqual } from '../utilities';

function mergeValue<Value>(base: Value | undefined, local: Value, remote: Value): Value {
  return isDeepEqual(base, local) ? remote : local;
}

export function mergeFields<Fields extends object>(base: Fields | undefined, local: Fields, remote: Fields): Fields {
  const merged = { ...local };
  for (const name in merged) merged[name] = mergeValue(base?.[name], local[name], remote[name]);
  return merged;
}

function mergeExperience(base: Experience | undefined, local: Experience, remote: Experience): Experience {
  // `end` and `current` are one fact, so both come from the same side.
  const { end, current } = local.end === base?.end && local.current === base.current ? remote : local;
  const merged = { ...mergeFields(base, local, remote), end, current };
  return hasEndBeforeStart(merged) ? { ...merged, start: local.start, end: local.end, current: local.current } : merged;
}

function mergeEducation(base: Education | undefined, local: Education, remote: Education): Education {
  const merged = mergeFields(base, local, remote);
  return hasEndBeforeStart(merged) ? { ...merged, start: local.start, end: local.end } : merged;
}

type ListRules<Entry> = {
  getList: (cv: CvContent) => Entry[];
  getId: (entry: NoInfer<Entry>) => string;
  mergeEntry?: (base: Entry | undefined, local: Entry, remote: Entry) => Entry;
  sortEntries?: (entries: Entry[]) => Entry[];
};

function mergeList<Entry extends object>(
  sides: Record<'base' | 'local' | 'remote', CvContent>,
  { getList, getId, mergeEntry = mergeFields, sortEntries = (entries) => entries }: ListRules<Entry>,
): Entry[] {
  const [base, local, remote] = [getList(sides.base), getList(sides.local), getList(sides.remote)];
  if (isDeepEqual(base, local)) return remote;
  if (isDeepEqual(base, remote)) return local;

  const ids = [...new Set([...remote, ...local].map(getId))];
  const entries = ids.flatMap((id) => {
    const [baseEntry, localEntry, remoteEntry] = [base, local, remote].map((list) =>
      list.find((entry) => getId(entry) === id),
    );
    if (localEntry && remoteEntry) return [mergeEntry(baseEntry, localEntry, remoteEntry)];
    // An entry on one side only is kept if that side added or edited it: an edit beats a deletion.
    const entry = localEntry ?? remoteEntry;
    return entry && !isDeepEqual(baseEntry, entry) ? [entry] : [];
  });
  return sortEntries(entries);
}

export function mergeCv(base: CvContent, local: CvContent, remote: CvContent): CvContent {
  const sides = { base, local, remote };
  return {
    ...mergeFields(base, local, remote),
    skills: mergeList(sides, { getList: (cv) => cv.skills, getId: getEntryId }),
    languages: mergeList(sides, { getList: (cv) => cv.languages, getId: getLanguageId }),
    experiences: mergeList<Experience>(sides, {
      getList: (cv) => cv.experiences,
      getId: getEntryId,
      mergeEntry: mergeExperience,
      sortEntries: sortNewestFirst,
    }),
    educations: mergeList<Education>(sides, {
      getList: (cv) => cv.educations,
      getId: getEntryId,
      mergeEntry: mergeEducation,
      sortEntries: sortNewestFirst,
    }),
  };
}
