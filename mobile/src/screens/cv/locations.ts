import type { CompletenessItem } from '@jobfinch/core/api';
import type { CvLocation } from '@jobfinch/core/cv';
import { randomUUID } from 'expo-crypto';

export type EntrySection = 'experience' | 'education' | 'languages';

export function isEntrySection(section: CvLocation['section']): section is EntrySection {
  return section === 'experience' || section === 'education' || section === 'languages';
}

export function createEntryLocation(section: EntrySection): CvLocation {
  return { section, entryId: randomUUID() };
}

/** Returns the form, and the field in it, that earns `item`. */
export function locateCompletenessItem(item: CompletenessItem): CvLocation {
  if (item === 'experience') return createEntryLocation(item);
  if (item === 'skills' || item === 'about') return { section: item };
  return { section: 'personal', field: item === 'name' ? 'fullName' : item };
}
