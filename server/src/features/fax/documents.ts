import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { type FaxCover, faxRefusals, limits, Refusal } from '@bpc/protocol';
import { formatNumber } from '@bpc/protocol/numbers';
import { loadImage, pictureTypes } from '../../platform/files/images';
import { withScratch } from '../../platform/files/scratch';
import type { Platform } from '../../platform/platform';
import type { Accounts } from '../accounts';
import type { Contacts } from '../contacts';
import type { Messaging } from '../messaging';
import type { CoverText, PressOrder } from './press/order';
import { press } from './press/press';
import type { FaxRow } from './tables';

export type FaxDocument = Pick<FaxRow, 'pdfKey' | 'fileName' | 'sizeBytes' | 'pages'>;
type Parties = Pick<FaxRow, 'orgId' | 'userId' | 'localNumber' | 'remoteNumber'>;

const letterCountries = ['US', 'CA', 'MX', 'PR', 'PH', 'CL', 'CO'];
/** A page at a fax machine's fine resolution, which is about 200 dots an inch. */
const photoPixels = { width: 1700, height: 2200 };

function requireSize(sizeBytes: number): void {
  if (sizeBytes > limits.faxBytes) throw new Refusal('too_large', faxRefusals.tooLarge);
}

/** Upright, grey, and no larger than a fax can show. */
async function preparePhoto(path: string, fileName: string): Promise<string> {
  const prepared = `${path}.jpg`;
  await (
    await loadImage(path)
  )
    .flatten({ background: 'white' })
    .resize({ ...photoPixels, fit: 'inside', withoutEnlargement: true })
    .toColourspace('b-w')
    .jpeg({ quality: 70 })
    .toFile(prepared)
    .catch(() => {
      throw new Refusal('invalid', `“${fileName}” cannot be read as a photo. Save it as a JPEG or PNG, and try again.`);
    });
  return prepared;
}

/** Makes the one PDF that a fax is, and stores it as its owner's attachment. */
export class Documents {
  constructor(
    private readonly platform: Platform,
    private readonly features: { accounts: Accounts; contacts: Contacts; messaging: Messaging },
  ) {}

  /** From files that the sender can read: one PDF, or photos. */
  async compose(parties: Parties, ids: string[], cover: FaxCover | undefined): Promise<FaxDocument> {
    const { accounts, messaging } = this.features;
    const sources = await Promise.all(
      ids.map(async (id) => ({ id, ...(await messaging.downloads.open(parties.userId, id)) })),
    );
    for (const { fileName, mime, sizeBytes = 0 } of sources) {
      requireSize(sizeBytes);
      if (pictureTypes.test(mime)) continue;
      if (mime !== 'application/pdf') throw new Refusal('invalid', `“${fileName}” is neither a PDF nor a photo.`);
      if (sources.length > 1) throw new Refusal('invalid', faxRefusals.mixed);
    }
    const pdf = sources.find(({ mime }) => mime === 'application/pdf');
    const { name, country } = await accounts.organisations.find(this.platform.database, parties.orgId);
    const paper = letterCountries.includes(country) ? 'Letter' : 'A4';
    const coverText = cover && (await this.word(parties, name, cover));

    const assemble = async (folder: string): Promise<FaxDocument> => {
      const path = join(folder, 'fax');
      if (pdf) await messaging.keptFiles.copyTo(pdf.id, path);
      const photos: string[] = [];
      for (const { id, fileName } of pdf ? [] : sources) {
        const original = join(folder, String(photos.length));
        await messaging.keptFiles.copyTo(id, original);
        photos.push(await preparePhoto(original, fileName));
      }
      const fileName = `${pdf?.fileName.replace(/\.pdf$/i, '') ?? `Fax to ${parties.remoteNumber}`}.pdf`;
      return this.finish(parties.userId, fileName, { path, photos, paper, cover: coverText });
    };
    // Each fax is a further file, however often the same upload is sent.
    return messaging.uploads.allowance.spend(parties.userId, pdf?.sizeBytes ?? 0, () =>
      withScratch(this.platform.config.dataDir, assemble),
    );
  }

  /** From a PDF that the carrier brought, which is left where it is. */
  async adopt({ userId, remoteNumber }: Parties, pdfPath: string): Promise<FaxDocument> {
    requireSize((await stat(pdfPath)).size);
    return withScratch(this.platform.config.dataDir, async (folder) => {
      const path = join(folder, 'fax');
      await this.platform.space.save(createReadStream(pdfPath), path);
      await this.platform.virusScan.requireClean(path);
      const fileName = remoteNumber ? `Fax from ${remoteNumber}.pdf` : 'Fax.pdf';
      return this.finish(userId, fileName, { path, photos: [], paper: 'A4' });
    });
  }

  private async finish(ownerId: string, name: string, order: PressOrder): Promise<FaxDocument> {
    const pages = await this.platform.space.withRoom(limits.faxBytes, () => press(order));
    requireSize((await stat(order.path)).size);
    const { id, fileName, sizeBytes } = await this.features.messaging.uploads.take(ownerId, name, order.path);
    return { pdfKey: id, fileName, sizeBytes, pages };
  }

  private async word(parties: Parties, company: string, { to, from, note }: FaxCover): Promise<CoverText> {
    const { orgId, userId, localNumber, remoteNumber } = parties;
    const { database } = this.platform;
    const { accounts, contacts } = this.features;
    const recipient = to || (await contacts.lookup.match(database, orgId, remoteNumber)).name;
    const sender = from || `${(await accounts.people.names(database, [userId])).get(userId)}\n${company}`;
    return {
      to: [recipient, formatNumber(remoteNumber)].filter(Boolean).join('\n'),
      from: `${sender}\n${formatNumber(localNumber)}`,
      note,
    };
  }
}
