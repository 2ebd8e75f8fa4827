export type TextBlock =
  { kind: 'heading' | 'paragraph'; text: string } | { kind: 'item'; marker: string; text: string };

/** A longer line is assumed to have lost its line breaks in an export from HTML or a word processor. */
const FLATTENED_LINE_LENGTH = 240;
const TARGET_PARAGRAPH_LENGTH = 420;
const MAX_HEADING_LENGTH = 60;

// Word's private-use bullets and two mis-decoded forms are frequent in real postings.
const BULLET_GLYPH = String.raw`[•●▪◦■➢►\uf0a7\uf0b7]|â€¢|ï‚[·§]|Â·`;
const BULLET_PREFIX = new RegExp(String.raw`^(?:(?:${BULLET_GLYPH}|·)\s*|[-–*+o]\s+|[-–](?=[A-Za-z]))`);
const NUMBER_PREFIX = /^(\d{1,2}[.)])\s+/;

/** Each match is the end of a line whose break was lost. */
const LOST_LINE_ENDS = [
  // "SQL • Python"
  new RegExp(String.raw`\S\s*(?=${BULLET_GLYPH})`, 'g'),
  // "platform.· Work", "goals+   Manages", "duties:  - Plan"
  /(?:[^\sÂ‚]|\s{2})(?=·\s)|[a-zA-Z.:](?=\+\s{2})|(?:[.:;]\s?|\s{2})(?=[-*]\s+[A-Z])|[.:;](?=-[A-Z])/g,
  // "or  2. High school"
  /(?:\s{2}|[a-z][.:;]\s?)(?=\d{1,2}[.)]\s+[A-Z])/g,
  // "credibility.Confer", "include:Develop"
  /[a-z)]{2}[.:!?](?=[A-Z][a-z\s])/g,
  // "frameworkHelp", but not "JavaScript" or "iPhone"
  /\s[a-z]{4,}(?=[A-Z][a-z])/g,
  // "operations.  Duties include:"
  /[.!?]\s{2,}(?=[A-Z][^.:\n]{2,50}:)/g,
];

function restoreLineBreaks(line: string): string[] {
  if (line.length < FLATTENED_LINE_LENGTH) return [line];
  return LOST_LINE_ENDS.reduce((text, pattern) => text.replace(pattern, '$&\n'), line).split('\n');
}

/** Groups whole sentences into paragraphs of about `TARGET_PARAGRAPH_LENGTH` characters. */
function splitParagraph(text: string): string[] {
  const [firstSentence = '', ...otherSentences] = text.replace(/([a-z)]{4}[.!?]) (?=[A-Z])/g, '$1\n').split('\n');
  const paragraphs: string[] = [];
  let paragraph = firstSentence;
  for (const sentence of otherSentences) {
    if (paragraph.length + sentence.length > TARGET_PARAGRAPH_LENGTH) {
      paragraphs.push(paragraph);
      paragraph = sentence;
    } else {
      paragraph += ` ${sentence}`;
    }
  }
  return [...paragraphs, paragraph];
}

function parseLine(line: string): TextBlock[] {
  const numberMarker = NUMBER_PREFIX.exec(line)?.[1];
  if (numberMarker) return [{ kind: 'item', marker: numberMarker, text: line.replace(NUMBER_PREFIX, '') }];
  if (BULLET_PREFIX.test(line)) return [{ kind: 'item', marker: '•', text: line.replace(BULLET_PREFIX, '') }];
  if (line.length <= MAX_HEADING_LENGTH && /:$|^[A-Z][A-Z &/]{7,}$/.test(line))
    return [{ kind: 'heading', text: line }];
  return splitParagraph(line).map((text) => ({ kind: 'paragraph', text }));
}

/** Splits plain text into headings, paragraphs and list items. Only whitespace and bullet glyphs change. */
export function parseTextBlocks(text: string): TextBlock[] {
  return text
    .split(/[\n\r\u2028\u2029]+/)
    .flatMap(restoreLineBreaks)
    .flatMap((line) => parseLine(line.replace(/\s+/g, ' ').trim()))
    .filter((block) => block.text !== '');
}
