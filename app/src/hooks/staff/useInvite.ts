import { routes, type Invitation, type NewPerson } from '@bpc/protocol';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { keyOf } from '@/api/queryKeys';
import { useApi } from '@/hooks/session/useWorkspace';

interface Inviting {
  invite: (person: NewPerson) => Promise<void>;
  /** The link that was just made. The server keeps only its hash, so it is shown once. */
  made?: { name: string; invitation: Invitation };
  dismiss: () => void;
}

export function useInvite(): Inviting {
  const api = useApi();
  const queries = useQueryClient();
  const [made, setMade] = useState<Inviting['made']>();
  async function invite({ email, displayName, role }: NewPerson): Promise<void> {
    const invitation = await api.call(routes.invitePerson, { body: { email, displayName, role } });
    setMade({ name: displayName, invitation });
    void queries.invalidateQueries({ queryKey: keyOf(routes.listPeople) });
  }
  return { invite, made, dismiss: () => setMade(undefined) };
}
