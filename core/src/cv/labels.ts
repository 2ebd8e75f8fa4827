import type { CvSection, Education, Experience, Language, LanguageLevel } from '../api';
import { formatMonth, joinFacts } from '../format';

export const CV_SECTION_LABELS: Record<CvSection | 'personal', string> = {
  personal: 'Personal info',
  about: 'About',
  experience: 'Experience',
  education: 'Education',
  skills: 'Skills',
  languages: 'Languages',
};

export const LANGUAGE_LEVEL_LABELS: Record<LanguageLevel, string> = {
  A1: 'Beginner (A1)',
  A2: 'Elementary (A2)',
  B1: 'Intermediate (B1)',
  B2: 'Upper intermediate (B2)',
  C1: 'Advanced (C1)',
  C2: 'Proficient (C2)',
  native: 'Native',
};

function formatPeriod(start: string | number | null, end: string | number | null): string {
  return [...new Set([start, end])].filter(Boolean).join(' – ');
}

/** "Sep 2022 – Feb 2024" or "Mar 2024 – now". An unknown date is omitted. */
export function formatExperiencePeriod({ start, end, current }: Experience): string {
  if (current && !start) return 'Current';
  return formatPeriod(start && formatMonth(start, 'short'), current ? 'now' : end && formatMonth(end, 'short'));
}

/** "2018 – 2021" or "2025 – now". An unknown year is omitted. */
export function formatEducationPeriod({ start, end }: Education): string {
  return formatPeriod(start, end ?? (start && 'now'));
}

export type EntrySummary = { title: string; subtitle: string };

export function summarizeExperience(entry: Experience): EntrySummary {
  return { title: entry.title, subtitle: joinFacts(entry.company, formatExperiencePeriod(entry)) };
}

export function summarizeEducation(entry: Education): EntrySummary {
  const qualification = [entry.degree, entry.field].filter(Boolean).join(', ');
  return {
    title: qualification || entry.institution,
    subtitle: joinFacts(qualification && entry.institution, formatEducationPeriod(entry)),
  };
}

export function summarizeLanguage({ name, level }: Language): EntrySummary {
  return { title: name, subtitle: LANGUAGE_LEVEL_LABELS[level] };
}
