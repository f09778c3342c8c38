import { workStore } from './workStore';

export const filterKinds = ['from', 'in', 'file', 'link', 'before', 'after'] as const;
export type FilterKind = (typeof filterKinds)[number];

/** Each chip's value, as its typed filter takes it: an id, a day or a trait. */
export type Filters = Partial<Record<FilterKind, string>>;

interface SearchState {
  /** The search stands in place of the Messages list. */
  open: boolean;
  text: string;
  filters: Filters;
  /** The result that the arrow keys have reached. */
  chosenId?: string;
  /** The field should take the focus as soon as it is on screen. */
  focusWanted?: boolean;
}

const closed: SearchState = { open: false, text: '', filters: {} };

/** Outside the list, so that a search outlives a change of screen or layout. It is never saved. */
export const useSearchStore = workStore<SearchState>(() => closed);

export const openSearch = (): void => useSearchStore.setState({ open: true });
export const closeSearch = (): void => useSearchStore.setState(closed, true);
export const typeSearch = (text: string): void => useSearchStore.setState({ open: true, text, chosenId: undefined });

export function setFilter(kind: FilterKind, value: string | undefined): void {
  useSearchStore.setState(({ filters }) => ({ filters: { ...filters, [kind]: value }, chosenId: undefined }));
}

/** Starts afresh, in one conversation or in all. */
export function startSearch(conversationId: string | undefined): void {
  useSearchStore.setState({ open: true, text: '', filters: { in: conversationId }, focusWanted: true }, true);
}
