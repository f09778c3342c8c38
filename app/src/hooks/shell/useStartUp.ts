import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { useSession } from '@/stores/sessionStore';
import { restoreThemeChoice } from '@/stores/themeStore';
import { restoreSession } from '@/sync/session';
import { fontFiles } from '@/theme/fontFiles';

/** Loads what the first screen needs, and says when it can be drawn. A font that fails does not hold it up. */
export function useStartUp(): boolean {
  const [lookLoaded, setLookLoaded] = useState(false);
  const sessionKnown = useSession((session) => session.phase !== 'starting');
  useEffect(() => {
    void restoreSession();
    void Promise.allSettled([loadAsync(fontFiles), restoreThemeChoice()]).then(() => setLookLoaded(true));
  }, []);
  return lookLoaded && sessionKnown;
}
