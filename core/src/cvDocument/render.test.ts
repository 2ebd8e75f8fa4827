import { expect, test } from 'vitest';

import type { CvSnapshot, Experience } from '../api';
import { getCvFileName, renderCvHtml } from './render';
import { CV_TEMPLATES } from './templates';

const EXPERIENCE: Experience = {
  id: '1',
  title: 'Analyst',
  company: 'Brightmart',
  industryId: null,
  industry: null,
  start: '2021-12',
  end: null,
  current: true,
  description: '',
};

const CV: CvSnapshot = {
  fullName: 'Maya Lindqvist',
  headline: 'Reporting analyst',
  email: 'maya@example.com',
  phone: null,
  city: null,
  photoUrl: null,
  about: 'I build reports.',
  skillIds: ['sql'],
  skills: [{ id: 'sql', name: 'SQL' }],
  experiences: [EXPERIENCE],
  educations: [],
  languages: [],
  sectionOrder: ['skills', 'languages', 'experience', 'education', 'about'],
};

function renderCv(fields: Partial<CvSnapshot> = {}): string {
  return renderCvHtml({ ...CV, ...fields }, 'modern');
}

test('renders the non-empty sections in the user’s order', () => {
  const headings = [...renderCv().matchAll(/<h2>(.*?)<\/h2>/g)].map(([, heading]) => heading);

  expect(headings).toEqual(['Skills', 'Experience', 'About']);
});

test('escapes the text of every field', () => {
  const text = '<x> & "王芳" 🎉';

  const html = renderCv({
    fullName: text,
    headline: text,
    email: text,
    phone: text,
    city: text,
    about: text,
    skills: [{ id: 'x', name: text }],
    experiences: [{ ...EXPERIENCE, title: text, company: text, description: text }],
    educations: [{ id: '2', institution: text, degree: text, field: text, start: 2018, end: 2021 }],
    languages: [{ name: text, level: 'B2' }],
  });

  expect(html).not.toContain('<x>');
  expect(html).toContain('&#60;x&#62; &#38; &#34;王芳&#34; 🎉');
});

test('omits absent contact details and dates', () => {
  expect(renderCv({ experiences: [{ ...EXPERIENCE, start: null, current: false }] })).not.toMatch(
    /null|undefined|class="period"/,
  );
});

test('a dash followed by a space starts a bullet, and a negative number does not', () => {
  const html = renderCv({ about: '- Cut costs\n-20% churn' });

  expect(html).toContain('<p class="line bullet" dir="auto">Cut costs</p><p class="line" dir="auto">-20% churn</p>');
});

test('embeds the photo', () => {
  expect(renderCvHtml(CV, 'modern', 'data:image/jpeg;base64,AAAA')).toContain('src="data:image/jpeg;base64,AAAA"');
});

test('the templates differ only in their style sheet', () => {
  const documents = CV_TEMPLATES.map(({ value }) => renderCvHtml(CV, value));

  expect(new Set(documents).size).toBe(3);
  expect(new Set(documents.map((html) => html.replace(/<style>.*<\/style>/s, ''))).size).toBe(1);
});

test.each([
  ['Maya Lindqvist', 'Maya Lindqvist CV.pdf'],
  ['Seán O’Neill-Kaur', 'Seán O’Neill-Kaur CV.pdf'],
  ['प्रिया शर्मा', 'प्रिया शर्मा CV.pdf'],
  ['A/B: "C" 100%?', 'A B C 100 CV.pdf'],
  ['王'.repeat(80), `${'王'.repeat(60)} CV.pdf`],
  ['', 'CV.pdf'],
])('the file name for "%s" is "%s"', (fullName, expected) => {
  expect(getCvFileName(fullName)).toBe(expected);
});
