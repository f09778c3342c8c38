import { routes } from '@bpc/protocol';
import { useEffect, useReducer } from 'react';
import { pushAddress } from '@/device/notifications/pushAddress';
import { useAlertState } from '@/stores/alertStore';
import { useRequest } from '../session/useRequest';
import { useApi } from '../session/useWorkspace';

/** Tells the server where to push: on signing in, on each connection, and when the address or a switch changes. */
export function usePushTarget(): void {
  const api = useApi();
  const granted = useAlertState(({ permission }) => permission === 'granted');
  const { data: services, dataUpdatedAt } = useRequest(routes.getPushServices, undefined, { enabled: granted });
  const [addressChanges, noteChange] = useReducer((count: number) => count + 1, 0);
  useEffect(() => pushAddress.onChange(noteChange), []);
  useEffect(() => {
    if (!granted || !services) return useAlertState.setState({ push: 'off' });
    let current = true;
    void pushAddress
      .obtain(services)
      .then(async (body) => {
        if (body && current) await api.call(routes.setPushTarget, { body });
        return body ? 'on' : 'off';
      })
      .catch(() => 'failed' as const)
      .then((push) => current && useAlertState.setState({ push }));
    return () => void (current = false);
  }, [api, granted, services, dataUpdatedAt, addressChanges]);
}
