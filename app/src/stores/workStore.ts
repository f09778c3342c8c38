import { create, type StoreApi, type UseBoundStore } from 'zustand';

const resets: (() => void)[] = [];

/** A store that goes back to its first state when a session ends, so that the next person finds nothing in it. */
export function workStore<State>(initial: () => State): UseBoundStore<StoreApi<State>> {
  const store = create<State>(initial);
  resets.push(() => store.setState(initial(), true));
  return store;
}

export function resetWorkStores(): void {
  for (const reset of resets) reset();
}
