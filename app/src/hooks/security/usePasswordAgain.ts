import { useState } from 'react';
import { isRefusedAs } from '@/api/failure';

/** Refused as `forbidden` when the password is needed or wrong. */
type Action = (password?: string) => Promise<void>;

interface PasswordAgain {
  /** Tries without the password, which is enough just after signing in. */
  attempt: (action: Action) => Promise<void>;
  /** For a `ConfirmPasswordSheet`, while the server wants the password. */
  asking?: { onConfirm: (password: string) => Promise<void>; onClose: () => void };
}

/** For an action that changes the ways into my account. */
export function usePasswordAgain(): PasswordAgain {
  const [waiting, setWaiting] = useState<{ action: Action }>();
  const onClose = (): void => setWaiting(undefined);
  return {
    attempt: (action) =>
      action().catch((error: unknown) => {
        if (!isRefusedAs(error, 'forbidden')) throw error;
        setWaiting({ action });
      }),
    asking: waiting && { onConfirm: (password) => waiting.action(password).then(onClose), onClose },
  };
}
