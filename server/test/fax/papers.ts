import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PDFDocument } from '@cantoo/pdf-lib';
import { insertFax } from '../../src/features/fax/store';
import type { TestServer } from '../support';
import { scratchDir } from '../support/storage';

export async function pdfOf(pages: number, passwords?: { userPassword: string; ownerPassword: string }) {
  const pdf = await PDFDocument.create();
  for (let page = 1; page <= pages; page++) pdf.addPage().drawText(`Page ${page}`, { x: 100, y: 700 });
  if (passwords) pdf.encrypt(passwords);
  return Buffer.from(await pdf.save());
}

export async function faxIn(server: TestServer, from: string, to: string, bytes?: Buffer) {
  const pdfPath = join(scratchDir(), 'fax.pdf');
  writeFileSync(pdfPath, bytes ?? (await pdfOf(2)));
  return { id: await server.running.features.faxLine.deliver({ from, to, pdfPath }) };
}

/** A record with no pages behind it, which is much quicker to make. */
export async function pastFax(server: TestServer, orgId: string, userId: string) {
  const id = randomUUID();
  await server.running.platform.database.write((tx) =>
    insertFax(tx, {
      ...{ id, orgId, userId, clientId: null, createdAt: new Date().toISOString(), error: null, attempts: 0 },
      ...{ pdfKey: id, fileName: 'Fax.pdf', sizeBytes: 900, pages: 1, localNumber: '+12025550100' },
      ...({ direction: 'inbound', status: 'received', remoteKind: 'withheld', seen: 0, simulated: 1 } as const),
      remoteNumber: '',
    }),
  );
  return { id };
}
