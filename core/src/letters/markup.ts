export type LetterSpan = { text: string; isBold: boolean; isItalic: boolean };

export type LetterParagraph = {
  /** The number of lists that contain the paragraph. */
  listDepth: number;
  /** The bullet or number, on the first paragraph of a list item. */
  marker: string | null;
  spans: LetterSpan[];
};

const TOKEN = /<(\/?)(\w+)[^>]*>|[^<]+/g;
const BLOCK_TAGS = ['p', 'li', 'ul', 'ol'];

// HTML serializers escape only these characters in text.
const ENTITIES: Record<string, string> = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&nbsp;': '\u00a0' };

type OpenElement = { tag: string; itemCount: number };

/** Parses HTML that the server or the editor serialized: well-formed, and limited to the tags of a letter. */
export function parseLetterHtml(html: string): LetterParagraph[] {
  const paragraphs: LetterParagraph[] = [];
  const openElements: OpenElement[] = [];
  let paragraph: LetterParagraph | null = null;
  let marker: string | null = null;

  function countOpenElements(...tags: string[]): number {
    return openElements.filter(({ tag }) => tags.includes(tag)).length;
  }

  for (const [token, closingSlash, tag] of html.matchAll(TOKEN)) {
    if (tag && BLOCK_TAGS.includes(tag)) paragraph = null;
    if (closingSlash) {
      openElements.pop();
      continue;
    }
    if (tag === 'li') marker = getNextMarker(openElements.at(-1));
    if (tag && tag !== 'br') openElements.push({ tag, itemCount: 0 });

    const text = tag ? (tag === 'br' ? '\n' : '') : decodeText(token);
    if (!paragraph && (tag === 'p' || text.trim())) {
      paragraph = { listDepth: countOpenElements('ul', 'ol'), marker, spans: [] };
      paragraphs.push(paragraph);
      marker = null;
    }
    if (text) {
      paragraph?.spans.push({
        text,
        isBold: countOpenElements('strong', 'b') > 0,
        isItalic: countOpenElements('em', 'i') > 0,
      });
    }
  }
  return paragraphs;
}

/** The visible text, with one line for each paragraph or line break. */
export function extractLetterText(html: string): string {
  return parseLetterHtml(html)
    .map(({ spans }) => spans.map(({ text }) => text).join(''))
    .join('\n');
}

function getNextMarker(list: OpenElement | undefined): string {
  if (list?.tag !== 'ol') return '•';
  list.itemCount += 1;
  return `${list.itemCount}.`;
}

function decodeText(text: string): string {
  return text.replaceAll('\n', ' ').replace(/&\w+;/g, (entity) => ENTITIES[entity] ?? entity);
}
