import { getMaxLength, zCoverLetter, zCoverLetterCreate } from '../api';
import { countCodePoints, truncateText } from '../format';
import { extractLetterText } from './markup';

export type LetterContent = { title: string; body: string };

export const MAX_LETTER_TITLE_LENGTH = getMaxLength(zCoverLetterCreate.shape.title);
export const MAX_LETTER_CHARACTER_COUNT = Number(zCoverLetter.shape.characterCount.maxValue);
export const DEFAULT_LETTER_TITLE = 'Untitled letter';

const COPY_SUFFIX = ' (copy)';

/** The count that the server validates: code points, without markup and line breaks. */
export function countLetterCharacters(body: string): number {
  return countCodePoints(extractLetterText(body).replaceAll('\n', ''));
}

export function getLetterExcerpt(body: string): string {
  return extractLetterText(body).replace(/\s+/g, ' ').trim();
}

export function getLetterTitle({ title }: LetterContent): string {
  return title.trim() || DEFAULT_LETTER_TITLE;
}

export function isLetterTitleTooLong(title: string): boolean {
  return countCodePoints(title.trim()) > MAX_LETTER_TITLE_LENGTH;
}

export function isWithinLetterLimits({ title, body }: LetterContent): boolean {
  return !isLetterTitleTooLong(title) && countLetterCharacters(body) <= MAX_LETTER_CHARACTER_COUNT;
}

export function copyLetterContent(content: LetterContent): LetterContent {
  const title = truncateText(getLetterTitle(content), MAX_LETTER_TITLE_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
  return { title, body: content.body };
}
