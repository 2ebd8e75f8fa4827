import { listCoverLettersQueryKey, type CoverLetter } from '@jobfinch/core/api';
import { saveLetterDraft } from '@jobfinch/core/letters';
import { createTaskQueue } from '@jobfinch/core/utilities';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { queryClient, refreshQueries } from './queryClient';
import { showToast } from '../components/toast';
import {
  findDirtyDraftKey,
  readDirtyLetterDrafts,
  readLetterDraft,
  updateLetterDraft,
  useLetterSyncStore,
} from '../stores/letterDrafts';

/** Runs letter writes one at a time, because each needs the version that the previous one returned. */
export const enqueueLetterWrite = createTaskQueue();

export function updateCachedLetters(update: (letters: CoverLetter[]) => CoverLetter[]): void {
  const queryKey = listCoverLettersQueryKey();
  queryClient.setQueryData<CoverLetter[]>(queryKey, (letters) => letters && update(letters));
  // A fetch that started before the write would restore the previous list.
  if (queryClient.isFetching({ queryKey })) void refreshQueries(queryKey);
}

function syncDraft(key: string): Promise<void> {
  return enqueueLetterWrite(() =>
    saveLetterDraft({
      readDraft: () => readLetterDraft(key),
      updateDraft: (changes) => updateLetterDraft(key, changes),
      createClientId: randomUUID,
      onSaved: (letter) => updateCachedLetters((letters) => [letter, ...letters.filter(({ id }) => id !== letter.id)]),
      onConflict: () =>
        showToast({
          tone: 'info',
          title: 'Kept as a copy',
          message: 'This letter was also changed on another device, so you now have both versions.',
        }),
    }),
  );
}

/** Sends every dirty draft. Never rejects: a failure appears in the save status. */
export async function syncLetterDrafts(): Promise<void> {
  if (!onlineManager.isOnline()) return;
  const results = await Promise.allSettled(readDirtyLetterDrafts().map(({ key }) => syncDraft(key)));
  const hasFailed = results.some(({ status }) => status === 'rejected');
  useLetterSyncStore.setState(({ failureCount }) => ({ failureCount: hasFailed ? failureCount + 1 : 0 }));
}

export class LetterTooLongError extends Error {}

/** Resolves with the letter's id once the server has every edit of the draft `key`. */
export async function flushLetterDraft(key: string): Promise<number> {
  await syncDraft(key);
  const draft = readLetterDraft(key);
  if (draft?.isDirty) throw new LetterTooLongError(`Letter draft ${key} exceeds a length limit`);
  if (!draft?.target.letterId) throw new Error(`Letter draft ${key} does not exist`);
  return draft.target.letterId;
}

/** Resolves with the id of the letter that holds this phone's text: `letterId`, or its copy after a conflict. */
export async function flushLetter(letterId: number): Promise<number> {
  const key = findDirtyDraftKey(letterId);
  return key ? flushLetterDraft(key) : letterId;
}
