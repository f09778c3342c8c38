import { type Fax, faxTag, type Notice } from '@bpc/protocol';
import { formatNumber } from '@bpc/protocol/numbers';
import type { Platform } from '../../platform/platform';
import type { Lines } from '../lines';
import type { Notifications } from '../notifications';
import type { FaxRecords } from './records';
import type { FaxTraffic } from './traffic';

const isNews = ({ status, seen, caller }: Fax): boolean =>
  status === 'failed' || (status === 'received' && !seen && caller.label !== 'spam');

function describe({ caller, remoteKind, remoteNumber, pages, simulated }: Fax): string {
  const who = caller.name ?? (remoteKind === 'withheld' ? 'Number withheld' : formatNumber(remoteNumber));
  return [who, pages === 1 ? '1 page' : `${pages} pages`, simulated && 'Simulated line'].filter(Boolean).join(' · ');
}

/** Tells a person of a fax that has come, and of one that did not get through. */
export function alertOfFaxes(
  { database }: Platform,
  { notifications, lines }: { notifications: Notifications; lines: Lines },
  { records, traffic }: { records: FaxRecords; traffic: FaxTraffic },
): void {
  const kind = notifications.notices.define<{ orgId: string; id: string }>('fax', {
    withdrawn: true,
    async compose(userId, { orgId, id }): Promise<Notice | undefined> {
      const fax = await records.find(database, { userId, id });
      if (!fax || !isNews(fax)) return undefined;
      const isInbound = fax.direction === 'inbound';
      const sender = { kind: fax.remoteKind, number: fax.remoteNumber };
      return {
        id: `${id}/${fax.attempts}`,
        tag: faxTag(id),
        path: `/app/texts/fax/${id}`,
        event: { type: 'fax', through: isInbound && (await lines.getsThrough(database, orgId, userId, sender)) },
        title: isInbound ? 'New work fax' : 'Fax not sent',
        body: describe(fax),
      };
    },
  });
  records.dealtWith.listen((tx, { userId, id }) => notifications.clearing.withdraw(tx, userId, [faxTag(id)]));
  traffic.changed.listen(async (tx, { orgId, fax }) => {
    if (isNews(fax)) await kind.send(tx, fax.userId, { orgId, id: fax.id });
  });
}
