import type { CvContent, CvLocation } from './content';
import { getEntryId, getLanguageId } from './entries';

/** One reason for which the server refused the draft. `subject` names the entry or skill. */
export type CvProblem = { location: CvLocation; subject?: string; message: string };

function locateField(content: CvContent, fieldPath: string): Omit<CvProblem, 'message'> {
  const [name, indexText, field] = fieldPath.split('.');
  const index = Number(indexText);
  switch (name) {
    case 'experiences': {
      const entry = content.experiences[index];
      return { location: { section: 'experience', entryId: entry && getEntryId(entry), field }, subject: entry?.title };
    }
    case 'educations': {
      const entry = content.educations[index];
      const entryId = entry && getEntryId(entry);
      return { location: { section: 'education', entryId, field }, subject: entry?.institution };
    }
    case 'languages': {
      const entry = content.languages[index];
      const entryId = entry && getLanguageId(entry);
      return { location: { section: 'languages', entryId, field }, subject: entry?.name };
    }
    case 'skillIds':
      return { location: { section: 'skills' }, subject: content.skills[index]?.name };
    default:
      return { location: { section: name === 'about' ? 'about' : 'personal', field: name } };
  }
}

/** Resolves the list indexes of a 422 response to entry ids, which stay valid after further edits. */
export function locateProblems(refusedContent: CvContent, fieldErrors: Record<string, string>): CvProblem[] {
  return Object.entries(fieldErrors).map(([path, message]) => ({ ...locateField(refusedContent, path), message }));
}
