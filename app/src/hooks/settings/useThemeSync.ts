import { useEffect, useRef } from 'react';
import { isPassing } from '@/api/failure';
import { notifyFailure } from '@/api/describeFailure';
import { useMe } from '@/hooks/session/useMe';
import { useOffline } from '@/hooks/session/useOffline';
import { useMyId } from '@/hooks/session/useWorkspace';
import { setThemeChoice, useThemeChoice } from '@/stores/themeStore';
import { useUpdateMe } from './useUpdateMe';

/** Keeps this device's theme and my account's the same. A choice made here wins until the server has it. */
export function useThemeSync(): void {
  const myId = useMyId();
  const saved = useMe()?.user.theme;
  const offline = useOffline();
  const updateMe = useUpdateMe();
  const unsaved = useThemeChoice(({ choice, unsavedFor }) => (unsavedFor === myId ? choice : undefined));
  // Quick changes are saved in turn, so that the last one stands.
  const saving = useRef(Promise.resolve());

  useEffect(() => {
    if (saved && useThemeChoice.getState().unsavedFor !== myId) setThemeChoice({ choice: saved });
  }, [saved, myId]);

  useEffect(() => {
    if (!unsaved || offline) return;
    saving.current = saving.current
      .then(async () => {
        await updateMe({ theme: unsaved });
        if (useThemeChoice.getState().choice === unsaved) setThemeChoice({ choice: unsaved });
      })
      .catch((error: unknown) => {
        if (!isPassing(error)) notifyFailure(error);
      });
  }, [unsaved, offline, updateMe]);
}
