import { useEffect } from 'react';
import { notify } from '@/utils/notify';
import { useEngine } from '../session/useWorkspace';

/** Says why a reaction or a deletion was undone. Unlike a message, neither has a row to say it on. */
export function useRefusalNotices(): void {
  const { refusals } = useEngine().outbox;
  useEffect(() => refusals.subscribe(({ last }) => last && notify(last.message, 'error')), [refusals]);
}
