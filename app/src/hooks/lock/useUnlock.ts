import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceLock } from '@/device/deviceLock';
import { saveLockChoice, useLock } from '@/stores/lockStore';

interface Unlocking {
  unlock: () => void;
  /** The organisation requires the lock, and the phone has no code. */
  lacksCode: boolean;
}

export function useUnlock(): Unlocking {
  const { t } = useTranslation('lock');
  const [lacksCode, setLacksCode] = useState(false);
  const asking = useRef(false);
  async function ask(): Promise<void> {
    const proof = await deviceLock?.prove(t('prompt'));
    const { required } = useLock.getState();
    setLacksCode(proof === 'noCode' && required);
    if (proof === 'proven') useLock.setState({ locked: false });
    // Only someone who knew the phone's code could remove it.
    else if (proof === 'noCode' && !required) await saveLockChoice({ chosen: false });
  }
  function unlock(): void {
    if (asking.current) return;
    asking.current = true;
    // A failure leaves the app locked, with its button to try again.
    void Promise.allSettled([ask()]).then(() => (asking.current = false));
  }
  return { unlock, lacksCode };
}
