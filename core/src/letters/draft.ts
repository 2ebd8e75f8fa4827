import { createCoverLetter, getErrorCode, updateCoverLetter, type CoverLetter } from '../api';
import { copyLetterContent, getLetterTitle, isWithinLetterLimits, type LetterContent } from './content';

export type LetterDraft = {
  content: LetterContent;
  /** The stored letter that `content` was edited from, or the idempotency key with which to create one. */
  target: { letterId: number; version: number } | { letterId: null; clientId: string };
  /** The content of a request whose response has not arrived. */
  unconfirmedContent: LetterContent | null;
  /** True until the server has confirmed `content`. */
  isDirty: boolean;
};

export type LetterDraftStorage = {
  /** Returns undefined once the draft is discarded or its account is signed out. */
  readDraft: () => LetterDraft | undefined;
  updateDraft: (changes: Partial<LetterDraft>) => void;
  createClientId: () => string;
  onSaved: (letter: CoverLetter) => void;
  onConflict: () => void;
};

/**
 * Sends a draft until it is clean, including edits made meanwhile. Content over a limit stays dirty and is not sent.
 * Rejects when a request fails; a later call continues from there. Calls for one draft must not overlap.
 */
export async function saveLetterDraft(storage: LetterDraftStorage): Promise<void> {
  for (let draft = storage.readDraft(); draft?.isDirty; draft = storage.readDraft()) {
    // The server may have applied an unconfirmed request. Repeating it returns the version; newer content would conflict.
    const content = draft.unconfirmedContent ?? draft.content;
    if (!isWithinLetterLimits(content)) return;
    storage.updateDraft({ unconfirmedContent: content });
    try {
      confirmContent(storage, content, await sendContent(draft.target, content));
    } catch (error) {
      handleFailure(storage, error);
    }
  }
}

async function sendContent(target: LetterDraft['target'], content: LetterContent): Promise<CoverLetter> {
  const fields = { title: getLetterTitle(content), body: content.body };
  const response =
    target.letterId === null
      ? await createCoverLetter({ body: { ...fields, clientId: target.clientId } })
      : await updateCoverLetter({ path: { letterId: target.letterId }, body: { ...fields, version: target.version } });
  return response.data;
}

function confirmContent(storage: LetterDraftStorage, sentContent: LetterContent, letter: CoverLetter): void {
  const content = storage.readDraft()?.content;
  if (!content) return;
  storage.onSaved(letter);
  storage.updateDraft({
    target: { letterId: letter.id, version: letter.version },
    unconfirmedContent: null,
    isDirty: content.title !== sentContent.title || content.body !== sentContent.body,
  });
}

/** Makes the draft a new letter if another device changed or deleted its letter. Rethrows any other `error`. */
function handleFailure(storage: LetterDraftStorage, error: unknown): void {
  const code = getErrorCode(error);
  // Refused content must not be repeated, or it would block the corrected content.
  if (code === 'invalid_input' || code === 'too_large') storage.updateDraft({ unconfirmedContent: null });

  const draft = storage.readDraft();
  if (!draft || (code !== 'version_conflict' && code !== 'not_found')) throw error;
  if (code === 'not_found' && draft.target.letterId === null) throw error;

  storage.updateDraft({ target: { letterId: null, clientId: storage.createClientId() }, unconfirmedContent: null });
  if (code === 'version_conflict') {
    storage.updateDraft({ content: copyLetterContent(draft.content) });
    storage.onConflict();
  }
}
