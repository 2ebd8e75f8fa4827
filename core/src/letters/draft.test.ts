import { AxiosError, type AxiosResponse } from 'axios';
import { beforeEach, expect, test, vi } from 'vitest';

import { saveLetterDraft, type LetterDraft, type LetterDraftStorage } from './draft';

const { createCoverLetter, updateCoverLetter } = vi.hoisted(() => ({
  createCoverLetter: vi.fn(),
  updateCoverLetter: vi.fn(),
}));

vi.mock('../api', async (importOriginal) => ({
  ...(await importOriginal<object>()),
  createCoverLetter,
  updateCoverLetter,
}));

let draft: LetterDraft;

const storage: LetterDraftStorage = {
  readDraft: () => draft,
  updateDraft: (changes) => (draft = { ...draft, ...changes }),
  createClientId: () => 'new-client-id',
  onSaved: vi.fn(),
  onConflict: vi.fn(),
};

function editBody(body: string): void {
  storage.updateDraft({ content: { title: 'Analyst', body }, isDirty: true });
}

function createApiError(status: number, code: string): AxiosError {
  return new AxiosError(code, undefined, undefined, undefined, { status, data: { code } } as AxiosResponse);
}

function getSentUpdates(): [string, number][] {
  return updateCoverLetter.mock.calls.map(([{ body }]) => [body.body, body.version]);
}

beforeEach(() => {
  vi.resetAllMocks();
  createCoverLetter.mockResolvedValue({ data: { id: 8, version: 1 } });
  updateCoverLetter.mockImplementation(async ({ body }) => ({ data: { id: 7, version: body.version + 1 } }));
  draft = {
    content: { title: 'Analyst', body: 'A' },
    target: { letterId: 7, version: 1 },
    unconfirmedContent: null,
    isDirty: true,
  };
});

test('a confirmed draft is clean and has the new version', async () => {
  await saveLetterDraft(storage);

  expect(draft).toMatchObject({ isDirty: false, target: { letterId: 7, version: 2 } });
});

test('an edit made during a request is sent after it', async () => {
  const saving = saveLetterDraft(storage);
  editBody('AB');
  await saving;

  expect(getSentUpdates()).toEqual([
    ['A', 1],
    ['AB', 2],
  ]);
});

test('a failed request leaves the draft dirty', async () => {
  updateCoverLetter.mockRejectedValueOnce(new AxiosError('Network Error'));

  await expect(saveLetterDraft(storage)).rejects.toThrow('Network Error');

  expect(draft.isDirty).toBe(true);
});

test('a request without a response is repeated before newer content is sent', async () => {
  updateCoverLetter.mockRejectedValueOnce(new AxiosError('Network Error'));
  await saveLetterDraft(storage).catch(() => editBody('AB'));

  await saveLetterDraft(storage);

  expect(getSentUpdates()).toEqual([
    ['A', 1],
    ['A', 1],
    ['AB', 2],
  ]);
});

test('refused content is not repeated', async () => {
  updateCoverLetter.mockRejectedValueOnce(createApiError(422, 'invalid_input'));
  await saveLetterDraft(storage).catch(() => editBody('B'));

  await saveLetterDraft(storage);

  expect(getSentUpdates()).toEqual([
    ['A', 1],
    ['B', 1],
  ]);
});

test('a conflicting draft is saved as a copy', async () => {
  updateCoverLetter.mockRejectedValueOnce(createApiError(409, 'version_conflict'));

  await saveLetterDraft(storage);

  expect(createCoverLetter).toHaveBeenCalledWith({
    body: { title: 'Analyst (copy)', body: 'A', clientId: 'new-client-id' },
  });
  expect(storage.onConflict).toHaveBeenCalledOnce();
});

test('the draft of a letter that another device deleted becomes a new letter', async () => {
  updateCoverLetter.mockRejectedValueOnce(createApiError(404, 'not_found'));

  await saveLetterDraft(storage);

  expect(draft).toMatchObject({ content: { title: 'Analyst' }, target: { letterId: 8 }, isDirty: false });
});

test('content over the limit stays dirty and is not sent', async () => {
  editBody('x'.repeat(5001));

  await saveLetterDraft(storage);

  expect(updateCoverLetter).not.toHaveBeenCalled();
  expect(draft.isDirty).toBe(true);
});
