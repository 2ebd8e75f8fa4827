import { getErrorBody, getFieldErrors, hasFieldErrors, type Cv, type CvConflict, type CvInput } from '../api';
import { buildCvInput, type CvContent } from './content';
import { confirmDraft, createDraft, isDraftDirty, rebaseDraft, setDraftContent, type CvDraft } from './draft';
import { locateProblems } from './problems';
import { createTaskQueue, isDeepEqual } from '../utilities';

type CvSyncOptions = {
  readDraft: () => CvDraft | undefined;
  /** `readDraft` must return `draft` at once. The promise resolves when it is in persistent storage. */
  writeDraft: (draft: CvDraft) => Promise<void>;
  fetchCv: () => Promise<Cv>;
  saveCv: (input: CvInput) => Promise<Cv>;
};

export type CvSyncEngine = {
  editContent: (edit: (content: CvContent) => CvContent) => void;
  /** Resolves once the server has every edit. Otherwise rejects with the request's error, and keeps the edits. */
  pushEdits: () => Promise<void>;
  /** Fetches the server's CV and merges it into the draft. */
  pullCv: () => Promise<Cv>;
  /** Merges a CV that another request returned, such as a photo upload. */
  receiveCv: (cv: Cv) => Promise<void>;
};

export function createCvSyncEngine({ readDraft, writeDraft, fetchCv, saveCv }: CvSyncOptions): CvSyncEngine {
  // Tasks that change `synced` run one at a time, so each response is merged against the base of its own request.
  const enqueueTask = createTaskQueue();

  async function updateDraft(update: (draft: CvDraft) => CvDraft): Promise<void> {
    const draft = readDraft();
    if (draft) await writeDraft(update(draft));
  }

  async function sendDraft(draft: CvDraft): Promise<void> {
    // An unconfirmed request is repeated unchanged, so at most one request ever has an unknown outcome.
    const sent = draft.unconfirmed ?? draft.content;
    await writeDraft({ ...draft, unconfirmed: sent });
    try {
      const saved = await saveCv(buildCvInput(sent, draft.synced.version));
      await updateDraft((latest) => confirmDraft(latest, sent, saved));
    } catch (error) {
      const conflict = getErrorBody<CvConflict>(error, 'cv_version_conflict');
      if (conflict) return updateDraft((latest) => rebaseDraft(latest, conflict.cv));
      if (!hasFieldErrors(error)) throw error;

      const isLatestContent = isDeepEqual(sent, readDraft()?.content);
      const problems = isLatestContent ? locateProblems(sent, getFieldErrors(error)) : [];
      await updateDraft((latest) => setDraftContent({ ...latest, unconfirmed: null, problems }, latest.content));
      if (isLatestContent) throw error;
    }
  }

  async function sendUntilClean(): Promise<void> {
    for (let draft = readDraft(); draft && isDraftDirty(draft); draft = readDraft()) await sendDraft(draft);
  }

  /** `versionAtRequest` lets a lower version through when no response overtook it: the database was restored. */
  async function mergeRemoteCv(remote: Cv, versionAtRequest?: number): Promise<void> {
    const draft = readDraft();
    if (!draft) return writeDraft(createDraft(remote));
    const isOutdated = remote.version < draft.synced.version && draft.synced.version !== versionAtRequest;
    // An unconfirmed request can still reach the server. The response to its retry carries the current CV.
    if (!isOutdated && !draft.unconfirmed) await writeDraft(rebaseDraft(draft, remote));
  }

  return {
    editContent: (edit) => void updateDraft((draft) => setDraftContent(draft, edit(draft.content))),
    pushEdits: () => enqueueTask(sendUntilClean),
    receiveCv: (cv) => enqueueTask(() => mergeRemoteCv(cv)),
    pullCv: async () => {
      const versionAtRequest = readDraft()?.synced.version;
      const cv = await fetchCv();
      await enqueueTask(() => mergeRemoteCv(cv, versionAtRequest));
      return cv;
    },
  };
}
