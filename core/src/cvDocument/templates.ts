import { PDF_PAGE } from './page';

export const CV_TEMPLATES = [
  { value: 'modern', label: 'Modern' },
  { value: 'classic', label: 'Classic' },
  { value: 'bold', label: 'Bold' },
] as const;

export type CvTemplate = (typeof CV_TEMPLATES)[number]['value'];

/** A phone reflows the document, because a whole A4 page would be too small to read. */
const NARROW_SCREEN = '@media screen and (max-width: 560px)';

// Sections use block layout in one column: WebKit breaks flex and grid containers across pages unreliably, and
// recruitment software reads a single column in the right order.
// On a phone, a name that does not fit beside the photo moves below it.
const BASE_CSS = `
@page { size: A4; margin: ${PDF_PAGE.margin}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { font-size: 10pt; background: #fff; -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; }
body { color: #1b2030; font: 1rem/1.5 -apple-system, Inter, Roboto, Arial, sans-serif; overflow-wrap: anywhere; }
ul { list-style: none; }
header { display: flex; align-items: center; gap: 1.8rem; }
section { margin-top: 1.8rem; }
.identity { flex: 1; min-width: 0; }
.photo { width: 7rem; height: 7rem; }
.name { font-size: 2.6rem; line-height: 1.15; }
.headline { margin-top: 0.3rem; font-size: 1.25rem; line-height: 1.35; }
.contacts { margin-top: 0.7rem; }
.contact, .skill, .language { display: inline-block; }
.contact:not(:last-child)::after { content: '·'; margin-inline: 0.5rem 0.25rem; }
.contacts, .period, .level { color: #565e72; }
.block { break-inside: avoid; page-break-inside: avoid; }
.block + .block { margin-top: 1.15rem; }
.entry { display: flex; align-items: baseline; justify-content: space-between; gap: 1.5rem; }
.title { font-weight: 600; }
h3.title { font-size: 1.1rem; line-height: 1.35; }
.period { flex: none; font-size: 0.95rem; }
.line { margin-top: 0.4rem; }
.line:first-child { margin-top: 0; }
.bullet { display: list-item; margin-inline-start: 1.2rem; }
.bullet + .bullet { margin-top: 0.15rem; }
.language { margin-inline-end: 1.6rem; }
@media screen { html { font-size: 14px; } main { max-width: 760px; margin: auto; padding: 40px; } }
${NARROW_SCREEN} {
  main { padding: 20px 18px 28px; }
  header { flex-wrap: wrap; align-items: flex-start; gap: 1rem; }
  .identity { min-width: auto; max-width: 100%; overflow-wrap: break-word; }
  .photo { width: 4.6rem; height: 4.6rem; }
  .name { font-size: 1.7rem; }
  .headline { font-size: 1.05rem; }
  .contacts { display: flex; flex-wrap: wrap; column-gap: 1rem; font-size: 0.93rem; }
  .contact { max-width: 100%; }
  .contact:not(:last-child)::after { content: none; }
  .entry { display: block; }
}`;

const MODERN_CSS = `
header { flex-direction: row-reverse; padding-bottom: 1.6rem; border-bottom: 2.5px solid #2553d6; }
.photo { border-radius: 50%; }
.name { letter-spacing: -0.025em; }
.headline, .organization { color: #2553d6; font-weight: 500; }
h2 { display: flex; align-items: center; gap: 1rem; margin-bottom: 0.7rem; font-size: 1.3rem; letter-spacing: -0.01em; }
h2::after { content: ''; flex: 1; border-top: 1px solid #dde2ee; }
.bullet::marker { color: #2553d6; }
.skill { margin-bottom: 0.4rem; margin-inline-end: 0.15rem; padding: 0.2rem 0.75rem; border-radius: 1rem; }
.skill { background: #e7edff; color: #1f47b8; font-size: 0.95rem; font-weight: 500; }
${NARROW_SCREEN} {
  header { justify-content: flex-end; padding-bottom: 1.2rem; }
}`;

const CLASSIC_CSS = `
body { color: #1c1a17; font-family: Charter, 'Noto Serif', Georgia, serif; }
header { display: block; text-align: center; }
.photo { display: block; width: 5.6rem; height: 5.6rem; margin: 0 auto 0.9rem; border-radius: 50%; }
.name { font-weight: 400; }
.headline, .organization { font-style: italic; }
.contacts { justify-content: center; }
.contacts, .period, .level { color: #57524a; }
h2 { margin-bottom: 0.8rem; padding-bottom: 0.25rem; border-bottom: 1px solid #1c1a17; }
h2 { font-size: 1rem; letter-spacing: 0.06em; text-transform: uppercase; }
.title { font-weight: 700; }
.skill:not(:last-child)::after { content: '·'; margin-inline: 0.55rem 0.3rem; }`;

// Floats are painted before other text. Positioning each block keeps the PDF's text in reading order.
const BOLD_CSS = `
.block { position: relative; }
header { padding: 2rem; border-radius: 0.9rem; background: #10403a; color: #fff; }
.photo { border-radius: 0.6rem; }
.name { font-weight: 800; letter-spacing: -0.025em; }
.headline { color: #ffd479; font-weight: 500; }
.contacts { color: #d5e8e3; }
section + section .block:first-child { padding-top: 1.3rem; border-top: 1px solid #d9e4e1; }
section + section { margin-top: 1.3rem; }
h2 { float: left; padding-top: 0.1rem; color: #13665a; font-size: 0.9rem; letter-spacing: 0.05em; text-transform: uppercase; }
h2:dir(rtl) { float: right; }
.content { margin-inline-start: 10.8rem; }
.title { font-weight: 700; }
.organization { color: #13665a; font-weight: 600; }
.skill { margin-bottom: 0.4rem; margin-inline-end: 0.15rem; padding: 0.15rem 0.6rem; }
.skill { border: 1px solid #b5cec8; border-radius: 0.35rem; font-size: 0.95rem; }
${NARROW_SCREEN} {
  header { padding: 1.3rem; }
  section .block h2 { float: none; margin-bottom: 0.6rem; }
  .content { margin-inline-start: 0; }
}`;

const CSS_BY_TEMPLATE: Record<CvTemplate, string> = { modern: MODERN_CSS, classic: CLASSIC_CSS, bold: BOLD_CSS };

export function getTemplateCss(template: CvTemplate): string {
  return BASE_CSS + CSS_BY_TEMPLATE[template];
}
