import { Readable } from 'node:stream';
import { type ContactFileFormat, type RouteAnswer, routes } from '@bpc/protocol';
import type { Caller } from '../../../platform/caller';
import { minute } from '../../../platform/clock';
import type { Bytes } from '../../../platform/http/sendBytes';
import type { Platform } from '../../../platform/platform';
import { giveWay } from '../../../platform/slices';
import { type Accounts, DownloadTickets } from '../../accounts';
import { toContact } from '../rows';
import { rowsAfter } from '../searchStore';
import { csvHeader, toCsvRow, toVCard } from './writing';

const linkLifeMs = 2 * minute;
const pageSize = 250;
const formats = {
  csv: { fileName: 'contacts.csv', mime: 'text/csv', opening: csvHeader, write: toCsvRow },
  vcard: { fileName: 'contacts.vcf', mime: 'text/vcard', opening: '', write: toVCard },
};

/** Gives out the work contacts as a file. CRM records stay with their CRM. */
export class ContactExporter {
  private readonly tickets: DownloadTickets;

  constructor(
    private readonly platform: Platform,
    { sessions }: Accounts,
  ) {
    this.tickets = new DownloadTickets(platform, sessions, { purpose: 'contact exports', lifeMs: linkLifeMs });
  }

  link({ orgId, deviceId }: Caller, format: ContactFileFormat): RouteAnswer<typeof routes.exportContacts> {
    const ticket = this.tickets.issue(deviceId, [format, orgId]);
    const { fileName, mime } = formats[format];
    return { path: `${routes.downloadContacts.path}?ticket=${ticket}`, fileName, mime };
  }

  async open(ticket: string): Promise<Bytes> {
    const [named, orgId = ''] = await this.tickets.subjectOf(ticket);
    const format = named as ContactFileFormat;
    return { ...formats[format], read: async () => Readable.from(this.pages(orgId, format), { objectMode: false }) };
  }

  private async *pages(orgId: string, format: ContactFileFormat): AsyncGenerator<string> {
    const { opening, write } = formats[format];
    if (opening) yield opening;
    for (let after: string | undefined = ''; after !== undefined; await giveWay()) {
      const rows = await rowsAfter(this.platform.database, { orgId, providers: ['work'] }, after, pageSize);
      if (rows.length > 0) yield rows.map((row) => write(toContact(row))).join('');
      after = rows[pageSize - 1]?.sortKey;
    }
  }
}
