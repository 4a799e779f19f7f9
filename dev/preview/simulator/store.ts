import { useSyncExternalStore } from 'react';

interface Store<State> {
  getState(): State;
  update(changes: Partial<State>): void;
  subscribe(listener: () => void): () => void;
}

export function createStore<State extends object>(initialState: State): Store<State> {
  let state = initialState;
  const listeners = new Set<() => void>();

  return {
    getState: () => state,
    update(changes) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** A store that survives a reload, in localStorage. */
export function createPersistentStore<State extends object>(
  key: string,
  defaults: State,
): Store<State> {
  const savedState: Partial<State> = JSON.parse(localStorage.getItem(key) ?? '{}');
  const store = createStore({ ...defaults, ...savedState });
  store.subscribe(() => localStorage.setItem(key, JSON.stringify(store.getState())));
  return store;
}

export function useStore<State>(store: Omit<Store<State>, 'update'>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}
