import { useTranslation } from 'react-i18next';
import { fullTime } from '@/utils/listTime';
import type { Crm } from './useCrm';

export type CrmState = 'paused' | 'syncing' | 'failing' | 'working';

interface CrmWords {
  state: CrmState;
  label: string;
  /** What it holds and since when, or that it is asked each time. */
  facts?: string;
}

/** How a CRM is doing, in words. */
export function useCrmStatus(): (integration: Crm) => CrmWords {
  const { t } = useTranslation('integrations', { keyPrefix: 'status' });
  return ({ connected, crm: { syncs, syncing, error, lastSyncAt, contactCount: count } }) => {
    const health = error ? 'failing' : 'working';
    const state = connected ? (syncing ? 'syncing' : health) : 'paused';
    const synced = lastSyncAt ? t('synced', { count, time: fullTime(lastSyncAt) }) : undefined;
    return { state, label: t(state), facts: syncs ? synced : t('asked') };
  };
}
