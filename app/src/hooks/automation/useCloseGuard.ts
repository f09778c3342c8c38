import { createContext, use, useEffect } from 'react';

/** What closing a sheet would lose. */
export type AtStake = 'form' | 'secret';

export const CloseGuard = createContext<(atStake: AtStake | undefined) => void>(() => {});

/** Makes the `GuardedSheet` around this ask before it closes, for as long as something is at stake. */
export function useCloseGuard(atStake: AtStake | undefined): void {
  const tell = use(CloseGuard);
  useEffect(() => {
    tell(atStake);
    return () => tell(undefined);
  }, [tell, atStake]);
}
