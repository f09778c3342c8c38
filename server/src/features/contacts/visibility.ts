import type { Organisation } from '@bpc/protocol';
import type { Handle } from '../../platform/database/database';
import type { Accounts } from '../accounts';
import type { ContactRow } from './tables';

/** A CRM's records are kept, but not shown, while the plan or the allow-list excludes it. */
export function shownProviders({ features, allowedIntegrations }: Organisation): ContactRow['provider'][] {
  return features.includes('integrations') ? ['work', ...allowedIntegrations] : ['work'];
}

export async function onlyShown<Row extends ContactRow>(
  db: Handle,
  { organisations }: Accounts,
  rows: Row[],
): Promise<Row[]> {
  const record = rows.find(({ provider }) => provider !== 'work');
  if (!record) return rows;
  const shown = shownProviders(await organisations.find(db, record.orgId));
  return rows.filter(({ provider }) => shown.includes(provider));
}
