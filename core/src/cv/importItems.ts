import type { CvImportProposal } from '../api';
import type { CvContent, CvLocation } from './content';
import { addSkill, getLanguageId, upsertEntry } from './entries';
import { educationForm, experienceForm } from './forms';
import { summarizeEducation, summarizeExperience, summarizeLanguage, type EntrySummary } from './labels';

/** One part of an import proposal, which the user can accept or leave out. */
export type ImportItem = EntrySummary & {
  key: string;
  section: CvLocation['section'];
  description?: string;
  /** The CV's current text, which accepting this item overwrites. */
  replacedText?: string;
  applyTo: (cv: CvContent) => CvContent;
};

const TEXT_FIELDS = [
  ['fullName', 'Name'],
  ['headline', 'Headline'],
  ['phone', 'Phone'],
  ['city', 'City'],
  ['about', 'About'],
] as const;

export function listImportItems(current: CvContent, proposal: CvImportProposal): ImportItem[] {
  const changedFields = TEXT_FIELDS.filter(([name]) => proposal[name] && proposal[name] !== current[name]);
  return [
    ...changedFields.map<ImportItem>(([name, title]) => ({
      key: name,
      section: 'personal',
      title,
      subtitle: proposal[name] ?? '',
      replacedText: current[name] || undefined,
      applyTo: (cv) => ({ ...cv, [name]: proposal[name] }),
    })),
    ...proposal.experiences.map<ImportItem>((entry) => ({
      key: `experience:${entry.id}`,
      section: 'experience',
      ...summarizeExperience(entry),
      description: entry.description,
      applyTo: (cv) => experienceForm.writeValues(cv, entry, entry),
    })),
    ...proposal.educations.map<ImportItem>((entry) => ({
      key: `education:${entry.id}`,
      section: 'education',
      ...summarizeEducation(entry),
      applyTo: (cv) => educationForm.writeValues(cv, entry, entry),
    })),
    ...proposal.skills.map<ImportItem>((skill) => ({
      key: `skill:${skill.id}`,
      section: 'skills',
      title: skill.name,
      subtitle: '',
      applyTo: (cv) => addSkill(cv, skill),
    })),
    ...proposal.languages.map<ImportItem>((language) => ({
      key: `language:${getLanguageId(language)}`,
      section: 'languages',
      ...summarizeLanguage(language),
      applyTo: (cv) => ({ ...cv, languages: upsertEntry(cv.languages, language, getLanguageId) }),
    })),
  ];
}

export function applyImportItems(cv: CvContent, items: ImportItem[]): CvContent {
  return items.reduce((content, item) => item.applyTo(content), cv);
}
