import { routes, type WebhookDelivery } from '@bpc/protocol';
import { useState } from 'react';
import { describeFailure } from '@/api/describeFailure';
import { useRequest } from '../session/useRequest';
import { useApi } from '../session/useWorkspace';

interface Deliveries {
  items?: WebhookDelivery[];
  failure?: string;
  test: () => void;
  resend: (deliveryId: string) => void;
}

/** A webhook's log. No event tells of a delivery, so it is asked for again while it shows. */
export function useDeliveries(id: string): Deliveries {
  const api = useApi();
  const [failure, setFailure] = useState<string>();
  const { data, error, refetch } = useRequest(
    routes.listDeliveries,
    { params: { id } },
    { staleTime: 0, refetchInterval: 2000 },
  );
  function follow(request: Promise<void>): void {
    setFailure(undefined);
    request.then(() => refetch()).catch((reason: unknown) => setFailure(describeFailure(reason)));
  }
  return {
    items: data?.items,
    failure: failure ?? (error ? describeFailure(error) : undefined),
    test: () => follow(api.call(routes.testWebhook, { params: { id } })),
    resend: (deliveryId) => follow(api.call(routes.redeliver, { params: { id, deliveryId } })),
  };
}
