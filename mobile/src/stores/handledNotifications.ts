// Records the notifications that this phone has handled, so that the stream and the polls present each one once.

import { createTaskQueue } from '@jobfinch/core/utilities';
import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'handledNotifications';
const MAX_ID_COUNT = 500;

type HandledState = {
  userId: string;
  /** Every id up to this one counts as handled. Null until the user's first poll on this phone. */
  floorId: number | null;
  /** A highest id would not suffice, because transactions can commit out of id order. */
  ids: number[];
};

const enqueueTask = createTaskQueue();

async function readState(userId: string): Promise<HandledState> {
  const state: HandledState | null = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null');
  return state?.userId === userId ? state : { userId, floorId: null, ids: [] };
}

async function writeState({ userId, floorId, ids }: HandledState, addedItems: { id: number }[]): Promise<void> {
  const sortedIds = [...ids, ...addedItems.map(({ id }) => id)].sort((first, second) => second - first);
  const idsAboveFloor = sortedIds.filter((id) => id > (floorId ?? 0));
  const state = { userId, floorId: idsAboveFloor[MAX_ID_COUNT] ?? floorId, ids: idsAboveFloor.slice(0, MAX_ID_COUNT) };
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(state));
}

function isHandled({ floorId, ids }: HandledState, id: number): boolean {
  return id <= (floorId ?? 0) || ids.includes(id);
}

/** Marks a streamed notification as handled. Resolves with false if it already was. */
export function claimNotification({ id, userId }: { id: number; userId: string }): Promise<boolean> {
  return enqueueTask(async () => {
    const state = await readState(userId);
    if (isHandled(state, id)) return false;
    await writeState(state, [{ id }]);
    return true;
  });
}

/**
 * Marks a polled page (newest first) and all later pages as handled, and resolves with the items that were not.
 * The first poll resolves with none: its items predate the sign-in.
 */
export function claimNotificationPage<Item extends { id: number }>(
  userId: string,
  { items, nextPage }: { items: Item[]; nextPage: string | null },
): Promise<Item[]> {
  return enqueueTask(async () => {
    const state = await readState(userId);
    const newItems = items.filter(({ id }) => !isHandled(state, id));
    const pageFloorId = nextPage === null ? 0 : Math.min(...items.map(({ id }) => id));
    await writeState({ ...state, floorId: Math.max(state.floorId ?? 0, pageFloorId) }, newItems);
    return state.floorId === null ? [] : newItems;
  });
}

export function clearHandledNotifications(): Promise<void> {
  return enqueueTask(() => AsyncStorage.removeItem(STORAGE_KEY));
}
