import type { Transaction } from '../../platform/database/database';

/** The organisations whose browsers subscribed under a key that came from `SECRET_KEY`. */
export async function listWebPush({ sql }: Transaction): Promise<{ orgId: string; name: string }[]> {
  const rows = await sql.selectFrom('webPushOrganisations').select('orgId').execute();
  return rows.map(({ orgId }) => ({ orgId, name: 'Web Push' }));
}
