import { BULLET_GLYPH, splitFlattenedLine } from './lineBreaks';

export type TextBlock =
  { kind: 'heading' | 'paragraph'; text: string } | { kind: 'item'; marker: string; text: string };

/** A line of this length is assumed to have lost its breaks. Text that has some breaks probably has them all. */
const MIN_FLATTENED_LENGTH = { singleLine: 60, multiline: 800 };
const TARGET_PARAGRAPH_LENGTH = 420;
const MAX_HEADING_LENGTH = 60;
const MAX_UNMARKED_ITEM_LENGTH = 320;
const MIN_LIST_LENGTH = 3;

const BULLET_PREFIX = new RegExp(
  String.raw`^(?:(?:${BULLET_GLYPH}|·|-{2,})\s*|[-–*+o]\s+|[¿§Ø]\s+(?=[A-Z])|[-–*](?=[A-Za-z][^*]*$))`,
);
const NUMBER_PREFIX = /^(\d{1,2}[.)])(?:\s+|(?=[A-Z]))/;

const HEADING_PATTERNS = [
  /:$/,
  /^[A-Z][A-Z &/]{7,}$/,
  /^(?:[A-Z]\w* (?:and |& )?){0,3}(?:Responsibilities|Duties|Requirements?|Qualifications|Description|Summary|Overview|Benefits)$/,
  /^(?:about(?: \w+){1,3}|the (?:role|company|job|position|opportunity)|who (?:we|you) are|what we offer)$/i,
];

function createBulletItem(text: string): TextBlock {
  return { kind: 'item', marker: '•', text };
}

function splitSentences(text: string): string[] {
  // The range holds accented Latin, Greek and Cyrillic letters.
  return text.replace(/([^\s.]{4}[.!?]["”)]?) (?=[A-Z\u00c0-\u04ff])/g, '$1\n').split('\n');
}

/** Groups whole sentences into paragraphs of about `TARGET_PARAGRAPH_LENGTH` characters. */
function groupSentences(text: string): string[] {
  const [firstSentence = '', ...otherSentences] = splitSentences(text);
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

/** An overlong sentence of the form "You will: plan; build; test; report" becomes a list. */
function parseParagraph(text: string): TextBlock[] {
  // A semicolon inside parentheses does not end a clause.
  const [firstClause = '', ...otherClauses] = text.replace(/; (?![^(]{0,200}\))/g, ';\n').split('\n');
  if (text.length <= TARGET_PARAGRAPH_LENGTH || otherClauses.length < MIN_LIST_LENGTH)
    return [{ kind: 'paragraph', text }];
  const [introduction = '', ...firstItems] = firstClause.replace(': ', ':\n').split('\n');
  return [{ kind: 'paragraph', text: introduction }, ...[...firstItems, ...otherClauses].map(createBulletItem)];
}

function parseLine(line: string): TextBlock[] {
  const prefix = NUMBER_PREFIX.exec(line) ?? BULLET_PREFIX.exec(line);
  if (prefix) {
    const [text = '', ...paragraphs] = groupSentences(line.slice(prefix[0].length));
    return [{ kind: 'item', marker: prefix[1] ?? '•', text }, ...paragraphs.flatMap(parseParagraph)];
  }
  if (line.length <= MAX_HEADING_LENGTH && HEADING_PATTERNS.some((pattern) => pattern.test(line)))
    return [{ kind: 'heading', text: line }];
  return groupSentences(line).flatMap(parseParagraph);
}

function resemblesItem(line: string): boolean {
  return line.length <= MAX_UNMARKED_ITEM_LENGTH && !/[:?!]$/.test(line) && parseLine(line)[0]?.kind === 'paragraph';
}

/** An HTML list loses its bullets with its line breaks, so consecutive short lines become a list again. */
function parseRestoredLines(lines: string[]): TextBlock[] {
  const groups: { hasItems: boolean; lines: string[] }[] = [];
  for (const line of lines) {
    const hasItems = resemblesItem(line);
    const lastGroup = groups.at(-1);
    if (lastGroup?.hasItems === hasItems) lastGroup.lines.push(line);
    else groups.push({ hasItems, lines: [line] });
  }
  return groups.flatMap((group) =>
    group.hasItems && group.lines.length >= MIN_LIST_LENGTH
      ? group.lines.map(createBulletItem)
      : group.lines.flatMap(parseLine),
  );
}

function collapseWhitespace(line: string): string {
  return line.replace(/\s+/g, ' ').trim();
}

/** Splits plain text into headings, paragraphs and list items. Only whitespace and bullet glyphs change. */
export function parseTextBlocks(text: string): TextBlock[] {
  const minFlattenedLength = MIN_FLATTENED_LENGTH[text.trim().includes('\n') ? 'multiline' : 'singleLine'];
  return text
    .split(/[\n\r\u2028\u2029]+/)
    .flatMap((line) =>
      line.length < minFlattenedLength
        ? parseLine(collapseWhitespace(line))
        : parseRestoredLines(splitFlattenedLine(line).map(collapseWhitespace).filter(Boolean)),
    )
    .filter((block) => block.text !== '');
}
