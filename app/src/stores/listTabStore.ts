import { workStore } from './workStore';

export const listTabs = ['all', 'unread', 'activity', 'saved'] as const;
export type ListTab = (typeof listTabs)[number];

/** Outside the list, so that the choice outlives a change of screen or layout. */
export const useListTab = workStore<ListTab>(() => 'all');
