import type { StateCreator } from 'zustand';

const zustand = jest.requireActual<typeof import('zustand')>('zustand');
const resetFunctions: (() => void)[] = [];

function createResettableStore<State>(initializer: StateCreator<State>) {
  const store = zustand.create(initializer);
  resetFunctions.push(() => store.setState(store.getInitialState(), true));
  return store;
}

/** zustand's `create`, in its direct and its curried form. */
export function createStore<State>(initializer?: StateCreator<State>) {
  return initializer ? createResettableStore(initializer) : createResettableStore;
}

export function resetAllStores(): void {
  resetFunctions.forEach((resetStore) => resetStore());
}
