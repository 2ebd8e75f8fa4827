import type { CatalogItem, Cv, Education, Experience } from '../../api';
import { applyCvContent, type CvContent } from '../content';

export function buildSkills(...names: string[]): CatalogItem[] {
  return names.map((name) => ({ id: name, name }));
}

export function buildExperience(fields: Partial<Experience> = {}): Experience {
  const period = { start: '2020-01', end: '2022-12', current: false };
  return {
    id: 'job',
    title: 'Chef',
    company: 'Oak',
    industryId: null,
    industry: null,
    description: '',
    ...period,
    ...fields,
  };
}

export function buildEducation(fields: Partial<Education> = {}): Education {
  return { id: 'school', institution: 'Leeds College', degree: '', field: '', start: 2015, end: 2019, ...fields };
}

export function buildContent(fields: Partial<CvContent> = {}): CvContent {
  return {
    fullName: 'Maya Lindqvist',
    headline: '',
    phone: null,
    city: null,
    about: '',
    skills: [],
    experiences: [],
    educations: [],
    languages: [],
    sectionOrder: ['about', 'experience', 'education', 'skills', 'languages'],
    ...fields,
  };
}

export function buildCv(content: CvContent, version: number): Cv {
  const identity = { id: 'user', userId: 'user', email: 'maya@example.com', updatedAt: '2027-01-01T09:00:00Z' };
  const completeness = { completeness: 0, requiredCompleteness: 60, requiredSkillCount: 3, missingItems: [] };
  return applyCvContent({ ...identity, ...completeness, ...content, photoUrl: null, skillIds: [], version }, content);
}
