// The editor's forms. Limits come from the generated schemas; a form requires more than the server does.

import * as z from 'zod';

import {
  getMaxLength,
  zCatalogItem,
  zCvInput,
  zEducationInput,
  zExperienceInput,
  zLanguage,
  type Education,
  type Experience,
  type Language,
  type LanguageLevel,
} from '../api';
import { joinFacts } from '../format';
import { getEntryId, getLanguageId, hasEndBeforeStart, sortNewestFirst, upsertEntry } from './entries';
import type { CvFormDefinition } from './formState';

const MIN_NAME_LENGTH = 2;
const END_BEFORE_START = { path: ['end'], error: 'The end can’t be before the start.' };

export const CV_TEXT_LIMITS = {
  fullName: getMaxLength(zCvInput.shape.fullName),
  headline: getMaxLength(zCvInput.shape.headline),
  phone: getMaxLength(zCvInput.shape.phone),
  city: getMaxLength(zCvInput.shape.city),
  about: getMaxLength(zCvInput.shape.about),
  title: getMaxLength(zExperienceInput.shape.title),
  company: getMaxLength(zExperienceInput.shape.company),
  description: getMaxLength(zExperienceInput.shape.description),
  institution: getMaxLength(zEducationInput.shape.institution),
  degree: getMaxLength(zEducationInput.shape.degree),
  field: getMaxLength(zEducationInput.shape.field),
  language: getMaxLength(zLanguage.shape.name),
};

function createTextSchema(name: keyof typeof CV_TEXT_LIMITS): z.ZodString {
  return z.string().trim().max(CV_TEXT_LIMITS[name]);
}

type PersonalValues = Record<'fullName' | 'headline' | 'phone' | 'city', string>;

export const personalForm: CvFormDefinition<PersonalValues> = {
  schema: z.object({
    fullName: createTextSchema('fullName').min(MIN_NAME_LENGTH, 'Enter your full name.'),
    headline: createTextSchema('headline'),
    phone: createTextSchema('phone').regex(/^$|\p{Nd}/u, 'Enter a phone number, such as 07700 900123.'),
    city: createTextSchema('city'),
  }),
  createBlankValues: () => ({ fullName: '', headline: '', phone: '', city: '' }),
  readValues: ({ fullName, headline, phone, city }) => ({ fullName, headline, phone: phone ?? '', city: city ?? '' }),
  writeValues: (cv, values) => ({ ...cv, ...values, phone: values.phone || null, city: values.city || null }),
  describeValues: ({ fullName, headline, phone, city }) => joinFacts(fullName, headline, phone, city),
};

export const aboutForm: CvFormDefinition<{ about: string }> = {
  schema: z.object({ about: createTextSchema('about') }),
  createBlankValues: () => ({ about: '' }),
  readValues: ({ about }) => ({ about }),
  writeValues: (cv, { about }) => ({ ...cv, about }),
  describeValues: ({ about }) => about,
};

export const experienceForm: CvFormDefinition<Experience> = {
  schema: z
    .object({
      id: z.string(),
      title: createTextSchema('title').min(1, 'Enter the job title.'),
      company: createTextSchema('company').min(1, 'Enter the company, or “Self-employed”.'),
      industryId: z.string().nullable(),
      industry: zCatalogItem.nullable(),
      start: zExperienceInput.shape.start.refine(Boolean, 'Choose the start month.'),
      end: zExperienceInput.shape.end.unwrap(),
      current: z.boolean(),
      description: createTextSchema('description'),
    })
    .refine(({ current, end }) => current || end !== null, { path: ['end'], error: 'Choose the end month.' })
    .refine((entry) => entry.current || !hasEndBeforeStart(entry), END_BEFORE_START)
    .overwrite((entry) => ({
      ...entry,
      industryId: entry.industry?.id ?? null,
      end: entry.current ? null : entry.end,
    })),
  createBlankValues: (id) => ({
    id,
    title: '',
    company: '',
    industryId: null,
    industry: null,
    start: null,
    end: null,
    current: false,
    description: '',
  }),
  readValues: (cv, { id }) => cv.experiences.find((entry) => entry.id === id),
  writeValues: (cv, entry) => ({ ...cv, experiences: sortNewestFirst(upsertEntry(cv.experiences, entry, getEntryId)) }),
  removeEntry: (cv, { id }) => ({ ...cv, experiences: cv.experiences.filter((entry) => entry.id !== id) }),
  describeValues: ({ title, company, description }) => joinFacts(title, company) || description,
};

export const educationForm: CvFormDefinition<Education> = {
  schema: z
    .object({
      id: z.string(),
      institution: createTextSchema('institution').min(1, 'Enter the school, college or university.'),
      degree: createTextSchema('degree'),
      field: createTextSchema('field'),
      start: zEducationInput.shape.start.refine(Boolean, 'Choose the start year.'),
      end: zEducationInput.shape.end.unwrap(),
    })
    .refine((entry) => !hasEndBeforeStart(entry), END_BEFORE_START),
  createBlankValues: (id) => ({ id, institution: '', degree: '', field: '', start: null, end: null }),
  readValues: (cv, { id }) => cv.educations.find((entry) => entry.id === id),
  writeValues: (cv, entry) => ({ ...cv, educations: sortNewestFirst(upsertEntry(cv.educations, entry, getEntryId)) }),
  removeEntry: (cv, { id }) => ({ ...cv, educations: cv.educations.filter((entry) => entry.id !== id) }),
  describeValues: ({ institution, degree, field }) => joinFacts(institution, degree, field),
};

export type LanguageValues = { name: string; level: LanguageLevel | null };

/** Returns the form of the entry of `languages` called `editedName`, or of a new language if there is none. */
export function createLanguageForm(languages: Language[], editedName: string): CvFormDefinition<LanguageValues> {
  const edited = languages.find((entry) => getLanguageId(entry) === getLanguageId({ name: editedName }));
  const otherLanguageIds = languages.filter((entry) => entry !== edited).map(getLanguageId);
  return {
    schema: z.object({
      name: createTextSchema('language')
        .min(1, 'Enter the language.')
        .refine((name) => !otherLanguageIds.includes(getLanguageId({ name })), 'This language is already on your CV.'),
      level: zLanguage.shape.level.nullable().refine(Boolean, 'Choose your level.'),
    }),
    createBlankValues: () => edited ?? { name: '', level: null },
    readValues: (cv, saved) => cv.languages.find((entry) => getLanguageId(entry) === getLanguageId(saved)),
    writeValues: (cv, { name, level }, saved) =>
      level
        ? { ...cv, languages: upsertEntry(cv.languages, { name, level }, getLanguageId, getLanguageId(saved)) }
        : cv,
    removeEntry: (cv, saved) => ({
      ...cv,
      languages: cv.languages.filter((entry) => getLanguageId(entry) !== getLanguageId(saved)),
    }),
    describeValues: ({ name }) => name,
  };
}
