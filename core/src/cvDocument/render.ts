import type { CvSection, CvSnapshot, Education, Experience, Language } from '../api';
import {
  CV_SECTION_LABELS,
  formatEducationPeriod,
  formatExperiencePeriod,
  LANGUAGE_LEVEL_LABELS,
  summarizeEducation,
} from '../cv';
import { escapeHtml, renderLines, renderText } from './html';
import { getTemplateCss, type CvTemplate } from './templates';

// A file name holds 255 bytes, and a code point takes up to 4.
const MAX_FILE_STEM_LENGTH = 60;

/** Returns a self-contained document for both the preview and the PDF. `photoUri` should be a data URI. */
export function renderCvHtml(cv: CvSnapshot, template: CvTemplate, photoUri?: string | null): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(`${cv.fullName} CV`.trim())}</title>
<style>${getTemplateCss(template)}</style>
</head>
<body><main dir="auto">
${renderHeader(cv, photoUri)}
${cv.sectionOrder.map((section) => renderSection(cv, section)).join('\n')}
</main></body>
</html>`;
}

/** "Maya Lindqvist CV.pdf", without the characters that file systems or file URIs reserve. */
export function getCvFileName(fullName: string): string {
  const stem = [...fullName.replace(/[^\p{L}\p{M}\p{N}'’-]+/gu, ' ').trim()].slice(0, MAX_FILE_STEM_LENGTH).join('');
  return `${stem} CV.pdf`.trim();
}

function renderHeader(cv: CvSnapshot, photoUri?: string | null): string {
  const photo = photoUri ? `<img class="photo" alt="" src="${escapeHtml(photoUri)}">` : '';
  // The headline is the first text that is not isolated, so its script sets the direction of the page.
  const headline = cv.headline && `<p class="headline">${escapeHtml(cv.headline)}</p>`;
  const contacts = [cv.email, cv.phone, cv.city].map((contact) => renderText('li', 'contact', contact)).join(' ');
  return `<header>${photo}<div class="identity">${renderText('h1', 'name', cv.fullName)}${headline}<ul class="contacts">${contacts}</ul></div></header>`;
}

function renderSection(cv: CvSnapshot, section: CvSection): string {
  const contents = renderContents(cv, section).filter(Boolean);
  if (contents.length === 0) return '';
  // The heading is inside the first unbreakable block, because WebKit ignores `break-after: avoid`.
  const heading = `<h2>${CV_SECTION_LABELS[section]}</h2>`;
  const blocks = contents.map(
    (content, index) => `<div class="block">${index === 0 ? heading : ''}<div class="content">${content}</div></div>`,
  );
  return `<section>${blocks.join('')}</section>`;
}

/** Returns the parts of `section` between which a page may break. */
function renderContents(cv: CvSnapshot, section: CvSection): string[] {
  switch (section) {
    case 'about':
      return [renderLines(cv.about)];
    case 'experience':
      return cv.experiences.map(renderExperience);
    case 'education':
      return cv.educations.map(renderEducation);
    case 'skills':
      return [renderList(cv.skills.map(({ name }) => renderText('li', 'skill', name)))];
    case 'languages':
      return [renderList(cv.languages.map(renderLanguage))];
  }
}

function renderExperience(entry: Experience): string {
  return renderEntryHeading(entry.title, entry.company, formatExperiencePeriod(entry)) + renderLines(entry.description);
}

function renderEducation(entry: Education): string {
  const { title } = summarizeEducation(entry);
  return renderEntryHeading(title, title === entry.institution ? '' : entry.institution, formatEducationPeriod(entry));
}

function renderEntryHeading(title: string, organization: string, period: string): string {
  const parts = [renderText('h3', 'title', title), renderText('p', 'organization', organization)];
  return `<div class="entry"><div>${parts.join('')}</div>${renderText('p', 'period', period)}</div>`;
}

function renderLanguage({ name, level }: Language): string {
  return `<li class="language">${renderText('span', 'title', name)} ${renderText('span', 'level', LANGUAGE_LEVEL_LABELS[level])}</li>`;
}

function renderList(items: string[]): string {
  return items.length > 0 ? `<ul>${items.join(' ')}</ul>` : '';
}
