import type { Cv, Experience } from '@jobfinch/core/api';

export const CV_SKILLS = [
  { id: 'sql', name: 'SQL' },
  { id: 'python', name: 'Python' },
  { id: 'excel', name: 'Excel' },
];

export const CV_EXPERIENCE: Experience = {
  id: '7b0c5d0e-52f6-4f0b-9d55-0d1f4f3f8a11',
  title: 'Finance Assistant',
  company: 'Tern Travel',
  industryId: null,
  industry: null,
  start: '2022-09',
  end: '2024-02',
  current: false,
  description: 'Built the weekly sales report.',
};

export const EMPTY_CV: Cv = {
  id: 'user-1',
  userId: 'user-1',
  version: 0,
  email: 'maya@example.com',
  fullName: '',
  headline: '',
  phone: null,
  city: null,
  photoUrl: null,
  about: '',
  skillIds: [],
  skills: [],
  experiences: [],
  educations: [],
  languages: [],
  sectionOrder: ['about', 'experience', 'education', 'skills', 'languages'],
  completeness: 0,
  requiredCompleteness: 60,
  requiredSkillCount: 3,
  missingItems: [
    { item: 'experience', points: 25 },
    { item: 'skills', points: 20 },
    { item: 'name', points: 15 },
    { item: 'headline', points: 10 },
    { item: 'phone', points: 10 },
    { item: 'about', points: 10 },
    { item: 'photo', points: 10 },
  ],
  updatedAt: '2027-01-01T09:00:00Z',
};

/** Returns a CV of 80% completeness that belongs to `TEST_ACCOUNT`. */
export function buildCv(fields: Partial<Cv> = {}): Cv {
  return {
    ...EMPTY_CV,
    version: 1,
    fullName: 'Maya Lindqvist',
    headline: 'Reporting analyst',
    phone: '07700 900123',
    city: 'Manchester',
    skillIds: CV_SKILLS.map((skill) => skill.id),
    skills: CV_SKILLS,
    experiences: [CV_EXPERIENCE],
    completeness: 80,
    missingItems: EMPTY_CV.missingItems.slice(-2),
    ...fields,
  };
}
