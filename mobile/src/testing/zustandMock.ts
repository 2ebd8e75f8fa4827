import type { StateCreator } from 'zustand';

type PersistApi = { rehydrate: () => Promise<void> };

const zustand = jest.requireActual<typeof import('zustand')>('zustand');
const resetFunctions: (() => void)[] = [];
const persistApis: PersistApi[] = [];

function createResettableStore<State>(initializer: StateCreator<State>) {
  const store = zustand.create(initializer);
  resetFunctions.push(() => store.setState(store.getInitialState(), true));
  if ('persist' in store) persistApis.push(store.persist as PersistApi);
  return store;
}

/** zustand's `create`, in its direct and its curried form. */
export function createStore<State>(initializer?: StateCreator<State>) {
  return initializer ? createResettableStore(initializer) : createResettableStore;
}

export function resetAllStores(): void {
  resetFunctions.forEach((resetStore) => resetStore());
}

/** Loads each persisted store from AsyncStorage, as a launch does. */
export async function rehydrateAllStores(): Promise<void> {
  await Promise.all(persistApis.map((persistApi) => persistApi.rehydrate()));
}
