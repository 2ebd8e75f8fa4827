import {
  deleteCoverLetter,
  getErrorCode,
  listCoverLetters,
  listCoverLettersQueryKey,
  type CoverLetter,
} from '@jobfinch/core/api';
import { copyLetterContent, getLetterExcerpt, getLetterTitle, type LetterContent } from '@jobfinch/core/letters';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';

import { enqueueLetterWrite, flushLetterDraft, syncLetterDrafts, updateCachedLetters } from './letterSync';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';
import {
  discardLetterDraft,
  editLetterDraft,
  readLetterDraft,
  useDirtyLetterDrafts,
  type StoredLetterDraft,
} from '../stores/letterDrafts';
import { useIsSignedIn } from '../stores/session';

const PAGE_SIZE = 100;

/** A stored letter, a draft that has never been saved, or a stored letter with unsynced edits. */
export type LetterEntry = { content: LetterContent; letter?: CoverLetter; draftKey?: string };

async function fetchLetters(page?: string): Promise<CoverLetter[]> {
  const { items, nextPage } = (await listCoverLetters({ query: { page, pageSize: PAGE_SIZE } })).data;
  return nextPage ? [...items, ...(await fetchLetters(nextPage))] : items;
}

function applyDrafts(letters: CoverLetter[], drafts: StoredLetterDraft[]): CoverLetter[] {
  const editedLetters = letters.map((letter) => {
    const content = drafts.find(({ target }) => target.letterId === letter.id)?.content;
    return content
      ? { ...letter, title: getLetterTitle(content), body: content.body, excerpt: getLetterExcerpt(content.body) }
      : letter;
  });
  return editedLetters.sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

/** The stored letters with this phone's edits applied, most recently saved first. */
export function useCoverLetters(): UseQueryResult<CoverLetter[]> {
  const drafts = useDirtyLetterDrafts();
  return useQuery({
    queryKey: listCoverLettersQueryKey(),
    queryFn: () => fetchLetters(),
    select: useCallback((letters: CoverLetter[]) => applyDrafts(letters, drafts), [drafts]),
    enabled: useIsSignedIn(),
    // Editing an outdated cached letter would create a conflict copy.
    refetchOnMount: 'always',
  });
}

/** `letters`, preceded by the drafts that belong to none of them. */
export function useLetterEntries(letters: CoverLetter[] = []): LetterEntry[] {
  const drafts = useDirtyLetterDrafts();
  const unlistedDrafts = drafts.filter(({ target }) => !letters.some(({ id }) => id === target.letterId));
  return [
    ...unlistedDrafts.map(({ content, key }) => ({ content, draftKey: key })),
    ...letters.map((letter) => ({
      content: letter,
      letter,
      draftKey: drafts.find(({ target }) => target.letterId === letter.id)?.key,
    })),
  ];
}

export function renameLetter({ letter, draftKey }: LetterEntry, title: string): void {
  editLetterDraft(draftKey ?? randomUUID(), { title }, letter);
  void syncLetterDrafts();
}

export function duplicateLetter({ content }: LetterEntry): void {
  editLetterDraft(randomUUID(), copyLetterContent(content));
  void syncLetterDrafts();
}

async function deleteLetter({ letter, draftKey }: LetterEntry): Promise<void> {
  // The draft may have been saved, and so have an id, since the entry was rendered.
  const draft = draftKey ? readLetterDraft(draftKey) : undefined;
  const letterId = draft ? draft.target.letterId : letter?.id;
  if (letterId) {
    await deleteCoverLetter({ path: { letterId } }).catch((error: unknown) => {
      if (getErrorCode(error) !== 'not_found') throw error;
    });
    updateCachedLetters((letters) => letters.filter(({ id }) => id !== letterId));
  }
  if (draft) discardLetterDraft(draft.key);
}

export function useDeleteLetter(): WriteMutation<void, LetterEntry> {
  return useWriteMutation({
    action: 'delete this letter',
    mutationFn: (entry: LetterEntry) => enqueueLetterWrite(() => deleteLetter(entry)),
  });
}

/** Takes a draft's key, and succeeds with the id of the saved letter. */
export function useSaveLetter(): WriteMutation<number, string> {
  return useWriteMutation({ action: 'attach this letter', mutationFn: flushLetterDraft });
}
