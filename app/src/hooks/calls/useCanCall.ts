import { usePeople } from '../session/usePeople';
import { useMyId } from '../session/useWorkspace';

/** Whether this is someone other than me who has joined and is still here. */
export function useCanCall(userId: string | undefined): boolean {
  const person = usePeople().get(userId ?? '');
  return userId !== useMyId() && person?.account === 'active';
}
