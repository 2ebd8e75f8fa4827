import { randomInt } from 'node:crypto';

import { getStackConfig } from './stack';
import * as catalogs from '../../dev/clients/catalogs';
import { type Employer, registerEmployer } from '../../dev/clients/employer';
import * as inbox from '../../dev/clients/inbox';
import { type CvFields, type Seeker, signInSeeker } from '../../dev/clients/seeker';

const CONSONANTS = 'bdfgklmnprstvz';
const VOWELS = 'aeiou';
const SYLLABLE_COUNT = 5;

function pickLetter(letters: string): string {
  return letters.charAt(randomInt(letters.length));
}

/** Returns a capitalized word such as "Kavorimelu". Tests share one database, and find their own rows by such words. */
export function createUniqueWord(): string {
  const word = Array.from({ length: SYLLABLE_COUNT }, () => pickLetter(CONSONANTS) + pickLetter(VOWELS)).join('');
  return word.charAt(0).toUpperCase() + word.slice(1);
}

export function createUniqueEmail(): string {
  return `${createUniqueWord().toLowerCase()}@example.com`;
}

export function createEmployer({ name = createUniqueWord(), industry = 'Technology' } = {}): Promise<Employer> {
  return registerEmployer(getStackConfig(), name, industry);
}

/** Registers a job seeker through the API. The CV stays empty unless `cv` is given. */
export async function createSeeker({ email, cv }: { email?: string; cv?: CvFields } = {}): Promise<Seeker> {
  const seeker = await signInSeeker(getStackConfig(), email ?? createUniqueEmail());
  if (cv) await seeker.saveCv(cv);
  return seeker;
}

/** Adds an entry that no other test uses, for example a skill that only this test's jobs have. Returns its name. */
export async function createCatalogEntry(kind: catalogs.CatalogKind): Promise<string> {
  const name = createUniqueWord();
  await catalogs.addCatalogEntries(getStackConfig(), kind, [name]);
  return name;
}

export function waitForMail(recipient: string, pattern: RegExp): Promise<inbox.Mail> {
  return inbox.waitForMail(getStackConfig(), recipient, pattern);
}

export function waitForCode(recipient: string): Promise<string> {
  return inbox.waitForCode(getStackConfig(), recipient);
}
