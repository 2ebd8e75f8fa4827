import { getCv, getCvQueryKey, hasFieldErrors, saveCv, type CatalogItem, type Cv } from '@jobfinch/core/api';
import {
  addSkill,
  applyCvContent,
  createCvSyncEngine,
  createDraft,
  isDraftDirty,
  MAX_SKILL_COUNT,
  type CvContent,
  type CvSyncEngine,
} from '@jobfinch/core/cv';
import { onlineManager, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { invalidateTags } from './queryClient';
import { showToast } from '../components/toast';
import { readCvDraft, useCvDraft, useCvSyncStore, writeCvDraft } from '../stores/cvDraft';
import { useUnfinishedForms } from '../stores/cvForms';
import { getUserId, useIsSignedIn, useSessionStore } from '../stores/session';

const enginesByUserId = new Map<string, CvSyncEngine>();

/** Throws if the account has changed, because a queued request must not go out with another account's token. */
function requireToken(userId: string): string {
  const { token } = useSessionStore.getState();
  if (!token || getUserId() !== userId) throw new Error(`User ${userId} is not signed in`);
  return token;
}

function createEngine(userId: string): CvSyncEngine {
  return createCvSyncEngine({
    readDraft: () => readCvDraft(userId),
    writeDraft: (draft) => {
      const previous = readCvDraft(userId);
      if (previous && previous.synced.version !== draft.synced.version) void invalidateTags('matching');
      // A response that arrives after sign-out must not put the CV back on the phone.
      return previous || getUserId() === userId ? writeCvDraft(userId, draft) : Promise.resolve();
    },
    fetchCv: async () => (await getCv({ auth: requireToken(userId) })).data,
    saveCv: async (body) => (await saveCv({ body, auth: requireToken(userId) })).data,
  });
}

/** Returns the signed-in user's engine, or undefined for a guest. */
function getEngine(): CvSyncEngine | undefined {
  const userId = getUserId();
  if (!userId) return undefined;
  if (!enginesByUserId.has(userId)) enginesByUserId.set(userId, createEngine(userId));
  return enginesByUserId.get(userId);
}

export type CvQuery = Pick<
  UseQueryResult<unknown>,
  'dataUpdatedAt' | 'error' | 'fetchStatus' | 'isRefetchError' | 'refetch'
> & { data: Cv | undefined };

/** The CV with this phone's edits applied. `completeness` and `missingItems` are those of the last sync. */
export function useCv(): CvQuery {
  const { dataUpdatedAt, error, fetchStatus, isRefetchError, refetch } = useQuery({
    queryKey: getCvQueryKey(),
    queryFn: () => getEngine()?.pullCv() ?? null,
    enabled: useIsSignedIn(),
    // The draft store persists the CV, where the cache's size limit cannot evict it.
    meta: { isTransient: true },
  });
  const synced = useCvDraft((draft) => draft?.synced);
  const content = useCvDraft((draft) => draft?.content);
  const data = useMemo(() => synced && content && applyCvContent(synced, content), [synced, content]);
  return { data, dataUpdatedAt, error, fetchStatus, isRefetchError, refetch };
}

/** Changes the local draft. `useCvSync` sends it. */
export function editCv(edit: (content: CvContent) => CvContent): void {
  getEngine()?.editContent(edit);
}

/** Resolves once the server has every edit. Otherwise rejects with the request's error. */
export async function flushCvDraft(): Promise<void> {
  try {
    await getEngine()?.pushEdits();
    useCvSyncStore.setState({ failureCount: 0 });
  } catch (error) {
    useCvSyncStore.setState(({ failureCount }) => ({ failureCount: hasFieldErrors(error) ? 0 : failureCount + 1 }));
    throw error;
  }
}

/** Sends the draft without the autosave delay. A failure appears in the save status. */
export function startCvSync(): void {
  if (onlineManager.isOnline()) flushCvDraft().catch(() => undefined);
}

/** Merges the CV that a photo request returned into the draft. */
export async function storeServerCv(cv: Cv): Promise<void> {
  if (cv.userId === getUserId()) await getEngine()?.receiveCv(cv);
}

/** Returns the CV to the last synced copy. */
export function revertCvEdits(): void {
  const userId = getUserId();
  const draft = userId && readCvDraft(userId);
  if (draft) void writeCvDraft(userId, createDraft(draft.synced));
}

/** Whether the CV has edits that the server has not confirmed. */
export function useHasUnsyncedCvEdits(): boolean {
  return useCvDraft((draft) => draft !== undefined && isDraftDirty(draft));
}

/** Whether signing out would lose anything: unsynced edits or an unfinished form. */
export function useHasLocalCvInput(): boolean {
  const hasUnfinishedForms = useUnfinishedForms().length > 0;
  return useHasUnsyncedCvEdits() || hasUnfinishedForms;
}

/** Returns a function that adds a skill and returns true, or reports the limit and returns false. */
export function useAddCvSkill(): (skill: CatalogItem) => boolean {
  const skillCount = useCv().data?.skills.length;
  return (skill) => {
    if (skillCount === undefined) return false;
    if (skillCount >= MAX_SKILL_COUNT) {
      const message = `Remove one to make room for ${skill.name}.`;
      showToast({ tone: 'info', title: `A CV holds up to ${MAX_SKILL_COUNT} skills`, message });
      return false;
    }
    editCv((cv) => addSkill(cv, skill));
    startCvSync();
    return true;
  };
}
