import { create } from 'zustand';

export const listTabs = ['all', 'unread', 'activity', 'saved'] as const;
export type ListTab = (typeof listTabs)[number];

/** Outside the list, so that the choice outlives a change of screen or layout. */
export const useListTab = create<ListTab>(() => 'all');
