import { create } from 'zustand';

/** The address to open once signing in, or out, has finished. */
export const useDestination = create<{ path?: string }>(() => ({}));
