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

/** "Harbour Health" → "HH", "Northwave" → "N". Words without a letter or digit, such as "&", are skipped. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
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
