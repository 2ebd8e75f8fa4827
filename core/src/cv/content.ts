import { getMaxLength, zCvInput, type Cv, type CvInput, type CvSection } from '../api';

/** The part of a CV that the user edits through the draft. */
export type CvContent = Pick<
  Cv,
  | 'fullName'
  | 'headline'
  | 'phone'
  | 'city'
  | 'about'
  | 'skills'
  | 'experiences'
  | 'educations'
  | 'languages'
  | 'sectionOrder'
>;

/** Identifies one form of the editor. A language's `entryId` is its lowercased name. */
export type CvLocation = { section: CvSection | 'personal'; entryId?: string; field?: string };

export const MAX_SKILL_COUNT = getMaxLength(zCvInput.shape.skillIds);
export const MAX_ENTRY_COUNT = getMaxLength(zCvInput.shape.experiences);

export function getCvContent(cv: Cv): CvContent {
  const { fullName, headline, phone, city, about, skills, experiences, educations, languages, sectionOrder } = cv;
  return { fullName, headline, phone, city, about, skills, experiences, educations, languages, sectionOrder };
}

/** Returns `cv` with `content` in it. Completeness stays as the server last computed it. */
export function applyCvContent(cv: Cv, content: CvContent): Cv {
  return { ...cv, ...content, skillIds: content.skills.map((skill) => skill.id) };
}

export function buildCvInput({ skills, experiences, ...fields }: CvContent, version: number): CvInput {
  return {
    ...fields,
    version,
    skillIds: skills.map((skill) => skill.id),
    experiences: experiences.map(({ industry, ...experience }) => experience),
  };
}

export function isCvEmpty(cv: CvContent): boolean {
  const { fullName, headline, phone, city, about, skills, experiences, educations, languages } = cv;
  return [fullName, headline, phone, city, about, skills, experiences, educations, languages].every(
    (value) => !value?.length,
  );
}

export function getLocationKey({ section, entryId }: CvLocation): string {
  return entryId ? `${section}:${entryId}` : section;
}

export function moveSection(order: CvSection[], section: CvSection, index: number): CvSection[] {
  const otherSections = order.filter((other) => other !== section);
  return [...otherSections.slice(0, index), section, ...otherSections.slice(index)];
}
