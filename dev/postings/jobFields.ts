import { isFuture, parseISO } from 'date-fns';

import { getRelativeDate } from '../clients/dates';
import type { JobFields } from '../clients/employer';

const MAX_SKILL_COUNT = 12;
// Short names are often everyday words too ("go", "excel", "react"), so they must match in case.
const MAX_CASE_SENSITIVE_LENGTH = 5;
const MIN_DEADLINE_DAYS = 14;
const DEADLINE_SPREAD_DAYS = 60;

export function inferJobType(employmentType: string, title: string): JobFields['type'] {
  const text = `${employmentType} ${title}`;
  if (/\bintern(ship)?s?\b/i.test(text)) return 'internship';
  if (/\bremote\b/i.test(text)) return 'remote';
  if (employmentType === 'P' || /\bpart.?time\b/i.test(text)) return 'part_time';
  if (/contract|temporary/i.test(employmentType) || /\bfreelance/i.test(text)) return 'freelance';
  return 'full_time';
}

/** Returns the town of a location such as "GB, LND, London". A street address or a bare code gives "". */
export function extractTown(location: string): string {
  const lastPart = location.split(',').at(-1)!.trim();
  return /\d/.test(location) || lastPart.length <= 3 ? '' : lastPart;
}

/** Keeps a future `deadline`, and otherwise derives one from `lineNumber`. */
export function chooseDeadline(deadline: string, lineNumber: number): string {
  const date = deadline.slice(0, 'YYYY-MM-DD'.length);
  return isFuture(parseISO(date)) ? date : getRelativeDate(MIN_DEADLINE_DAYS + (lineNumber % DEADLINE_SPREAD_DAYS));
}

/** Returns a function that lists the `skillNames` that a text mentions, in order of first mention. */
export function createSkillTagger(skillNames: string[]): (text: string) => string[] {
  const skills = skillNames.map((name) => {
    const literal = name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
    const flags = name.length > MAX_CASE_SENSITIVE_LENGTH ? 'i' : '';
    // The boundaries keep "C" from matching in "C++" or "D.C.", and "R" in "R&D".
    return {
      name,
      lowerCaseName: name.toLowerCase(),
      pattern: new RegExp(`(?<![\\w.&])${literal}(?![\\w+#&-])`, flags),
    };
  });
  return (text) => {
    const lowerCaseText = text.toLowerCase();
    return skills
      .filter(({ lowerCaseName }) => lowerCaseText.includes(lowerCaseName))
      .map(({ name, pattern }) => ({ name, offset: text.search(pattern) }))
      .filter(({ offset }) => offset !== -1)
      .sort((first, second) => first.offset - second.offset)
      .slice(0, MAX_SKILL_COUNT)
      .map(({ name }) => name);
  };
}
