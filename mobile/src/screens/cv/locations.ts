import type { CompletenessItem } from '@jobfinch/core/api';
import type { CvLocation } from '@jobfinch/core/cv';
import { randomUUID } from 'expo-crypto';

import { findUnfinishedNewEntry } from '../../stores/cvForms';

type EntrySection = 'experience' | 'education' | 'languages';

export function isEntrySection(section: CvLocation['section']): section is EntrySection {
  return section === 'experience' || section === 'education' || section === 'languages';
}

/** Resumes the section's unfinished new entry if there is one, so that Add leads back to what the user typed. */
export function locateNewEntry(section: EntrySection): CvLocation {
  return findUnfinishedNewEntry(section)?.location ?? { section, entryId: randomUUID() };
}

/** Returns the form, and the field in it, that earns `item`. */
export function locateCompletenessItem(item: CompletenessItem): CvLocation {
  if (item === 'experience') return locateNewEntry(item);
  if (item === 'skills' || item === 'about') return { section: item };
  return { section: 'personal', field: item === 'name' ? 'fullName' : item };
}
