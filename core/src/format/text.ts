/** The length that the server validates. `String.length` would count an emoji twice. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/** `text` cut to `maxLength` code points, including the ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = [...text];
  if (codePoints.length <= maxLength) return text;
  const prefix = codePoints.slice(0, maxLength - 1).join('');
  return `${prefix.trimEnd()}…`;
}

const MINOR_WORD_PATTERN = /^(?:the|of|and|for)$/i;

/** "Harbour Health" → "HH", "Northwave" → "N". Symbols are skipped, and so is "of" in a name of three or more words. */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const mainWords = words.length > 2 ? words.filter((word) => !MINOR_WORD_PATTERN.test(word)) : words;
  const initials = mainWords.flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}

/** 1284 → "1,284". */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

/** "1 job", "1,284 jobs". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "Northwave · Manchester". Empty parts are omitted. */
export function joinFacts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Lowercase text without accents, for comparison: "Café" → "cafe". */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Makes `text` wrap as a whole, with no-break spaces and a word joiner after each dash. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0').replace(/–/g, '–\u2060');
}
