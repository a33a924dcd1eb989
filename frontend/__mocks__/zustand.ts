// Jest applies this file to every import of zustand, so that each test starts with the initial state of every store.
import type { StateCreator } from 'zustand';

const zustand = jest.requireActual<typeof import('zustand')>('zustand');
const resetFunctions = new Set<() => void>();

function createResettableStore<State>(initializer: StateCreator<State>) {
  const store = zustand.create(initializer);
  resetFunctions.add(() => store.setState(store.getInitialState(), true));
  return store;
}

export const { createStore, useStore } = zustand;
export const create = <State>(initializer?: StateCreator<State>) =>
  initializer ? createResettableStore(initializer) : createResettableStore;

export function resetStores(): void {
  resetFunctions.forEach((reset) => reset());
}
