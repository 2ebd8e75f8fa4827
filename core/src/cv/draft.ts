import type { Cv } from '../api';
import { getCvContent, type CvContent } from './content';
import { mergeCv } from './merge';
import type { CvProblem } from './problems';
import { isDeepEqual } from '../utilities';

/** One account's CV on one device. It is stored as JSON. */
export type CvDraft = {
  /** The last CV that the server returned: the base of every merge. */
  synced: Cv;
  /** What the user sees. */
  content: CvContent;
  /** The content of a request that has no response yet. The server may or may not have stored it. */
  unconfirmed: CvContent | null;
  problems: CvProblem[];
};

export function createDraft(synced: Cv): CvDraft {
  return { synced, content: getCvContent(synced), unconfirmed: null, problems: [] };
}

export function isDraftDirty({ synced, content, unconfirmed }: CvDraft): boolean {
  return unconfirmed !== null || !isDeepEqual(getCvContent(synced), content);
}

export function setDraftContent(draft: CvDraft, content: CvContent): CvDraft {
  const edited = { ...draft, content };
  return isDraftDirty(edited) ? edited : { ...edited, problems: [] };
}

/**
 * Moves the draft's edits onto `remote`. The edits made before and after the unconfirmed request are merged in turn:
 * in a single merge, an edit that undoes that request would equal `synced` and count as no change.
 */
export function rebaseDraft(draft: CvDraft, remote: Cv): CvDraft {
  const sent = draft.unconfirmed ?? draft.content;
  const rebasedSent = mergeCv(getCvContent(draft.synced), sent, getCvContent(remote));
  return setDraftContent({ ...draft, synced: remote, unconfirmed: null }, mergeCv(sent, draft.content, rebasedSent));
}

/** Adopts `saved`, the server's normalized form of `sent`, and keeps the edits made since the request. */
export function confirmDraft(draft: CvDraft, sent: CvContent, saved: Cv): CvDraft {
  return { ...createDraft(saved), content: mergeCv(sent, draft.content, getCvContent(saved)) };
}
