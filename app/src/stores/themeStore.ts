import type { ThemeChoice } from '@bpc/protocol';
import { create } from 'zustand';
import { storage } from '@/device/storage';
import { lastingKeys } from '@/utils/storagePlaces';

interface ThemeState {
  choice: ThemeChoice;
  /** The person whose choice this is, until the server has it. */
  unsavedFor?: string;
}

const key = lastingKeys.theme;

/** Kept on the device, so that it holds before sign-in and offline. */
export const useThemeChoice = create<ThemeState>(() => ({ choice: 'system' }));

export function setThemeChoice(state: ThemeState): void {
  useThemeChoice.setState(state, true);
  // Should storage fail, the choice still holds for now and comes back from the server.
  storage.set(key, state).catch(() => {});
}

export async function restoreThemeChoice(): Promise<void> {
  const saved = await storage.get<ThemeState>(key);
  if (saved) useThemeChoice.setState(saved);
}
