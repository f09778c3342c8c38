import type { Provider } from '@bpc/protocol';
import { useMe } from '../session/useMe';

/** Whether both the plan and the allow-list permit a provider. Undefined until that is known. */
export function usePermits(provider: Provider): boolean | undefined {
  const me = useMe();
  return me && me.features.includes('integrations') && me.organisation.allowedIntegrations.includes(provider);
}
