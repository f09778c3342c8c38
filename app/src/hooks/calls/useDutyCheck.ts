import type { Presence } from '@bpc/protocol';
import { useCallback } from 'react';
import { usePeople } from '../session/usePeople';
import { useEngine } from '../session/useWorkspace';

/** Finds out whether a user id or a number is a colleague who is off duty. It answers at once if that is known. */
export function useDutyCheck(): (to: string, proceed: (absent: Presence | undefined) => void) => void {
  const { presence } = useEngine();
  const people = usePeople();
  return useCallback(
    (to, proceed) => {
      const answer = (callee?: Presence): void => proceed(callee?.onDuty === false ? callee : undefined);
      const colleague = people.get(to) ?? [...people.values()].find(({ businessNumber }) => businessNumber === to);
      const known = colleague && presence.store.getState().get(colleague.id);
      if (colleague && !known) void presence.lookUp(colleague.id).then(answer);
      else answer(known);
    },
    [presence, people],
  );
}
