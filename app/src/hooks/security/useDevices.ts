import { type Device, type List, routes } from '@bpc/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { notifyFailure } from '@/api/describeFailure';
import { isRefusedAs } from '@/api/failure';
import { useRequest } from '@/hooks/session/useRequest';
import { useApi, useMyId } from '@/hooks/session/useWorkspace';

interface Devices {
  request: UseQueryResult<List<Device>>;
  signOut: (device: Device) => Promise<void>;
}

/** My devices, or for an administrator a colleague's. No event tells of a change, so each visit asks anew. */
export function useDevices(userId: string): Devices {
  const api = useApi();
  const mine = userId === useMyId();
  const own = useRequest(routes.listDevices, undefined, { enabled: mine, staleTime: 0 });
  const theirs = useRequest(routes.listPersonDevices, { params: { id: userId } }, { enabled: !mine, staleTime: 0 });
  const request = mine ? own : theirs;
  async function signOut({ id }: Device): Promise<void> {
    await api.call(routes.removeDevice, { params: { id } }).catch((error: unknown) => {
      if (!isRefusedAs(error, 'not_found')) notifyFailure(error);
    });
    await request.refetch();
  }
  return { request, signOut };
}
