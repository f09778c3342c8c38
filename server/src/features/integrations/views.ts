import type { CrmConnection } from '@bpc/protocol';
import type { Listed } from './catalogue';
import type { CrmRow } from './tables';

/** A lookup's address is left out, because many systems take their key in it. */
export function plainSettings(settings: CrmConnection): Record<string, string> {
  switch (settings.provider) {
    case 'carddav':
      return { url: settings.url, username: settings.username };
    case 'espocrm':
      return { url: settings.url };
    case 'http': {
      const { headerName, resultsPath, namePath, companyPath, titlePath, numberPath, link } = settings;
      return { headerName, resultsPath, namePath, companyPath, titlePath, numberPath, link };
    }
  }
}

export function toListed(row: CrmRow, forAdministrator: boolean): Listed {
  const { id, provider, name, lastSyncAt, contactCount } = row;
  const crm = {
    syncs: Boolean(row.syncs),
    syncing: row.syncId !== null,
    lastSyncAt,
    contactCount,
    error: row.syncError ?? row.lookupError,
    settings: forAdministrator ? (JSON.parse(row.plainSettings) as Record<string, string>) : {},
  };
  return { id, provider, name, crm };
}
