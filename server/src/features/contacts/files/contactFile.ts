import { isUtf8 } from 'node:buffer';
import { type ColumnRole, type ContactImport, describesContacts, limits, Refusal, type RowNote } from '@bpc/protocol';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import { type Decoded, decodeText } from '../../../platform/decodeText';
import { eachInSlices } from '../../../platform/slices';
import { openSheet } from './csv';
import { type Details, type FileRecord, readRecord } from './entry';
import { readVCards } from './vcard';
import { producerId } from './writing';

export interface ContactFile extends Pick<ContactImport, 'format' | 'columns' | 'doubt'> {
  /** False when somebody must first say what the columns hold. */
  understood: boolean;
  entries: { row: number; details: Details }[];
  skipped: RowNote[];
  leftOut: RowNote[];
}

const otherKinds: [RegExp, string][] = [
  [/^(xls[xm]|ods|numbers|cfb)$/, 'This is an office document. Open it, and save it as CSV.'],
  [/^(zip|gz|7z|rar)$/, 'This is an archive. Unpack it, and choose the CSV or vCard file inside.'],
  [/^pst$/, 'This is an Outlook data file. In Outlook, export the contacts as CSV.'],
  [/^(pdf|docx|png|jpg|heic|webp|ics|xml|rtf)$/, 'This is a KIND file. Choose a CSV or vCard file.'],
];

async function refuseOtherKinds(bytes: Buffer): Promise<void> {
  const kind = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.ext ?? '';
  const advice = otherKinds.find(([kinds]) => kinds.test(kind))?.[1];
  if (advice) throw new Refusal('invalid', advice.replace('KIND', `.${kind}`));
}

/** A vCard 2.1 may name the charset that it is saved in. */
function textOf(bytes: Buffer, country: string): Decoded {
  const declared = isUtf8(bytes) ? undefined : /;CHARSET=(?!UTF|US-)([\w-]+):/i.exec(bytes.toString('latin1'))?.[1];
  return declared && iconv.encodingExists(declared)
    ? { text: iconv.decode(bytes, declared), doubt: null }
    : decodeText(bytes, country);
}

function* cardsOf(text: string): Generator<FileRecord> {
  let row = 0;
  for (const card of readVCards(text)) {
    if (++row > limits.importedContacts) {
      throw new Refusal(
        'too_large',
        `A file holds at most ${limits.importedContacts.toLocaleString('en')} cards. Split it.`,
      );
    }
    const fault = card.whole ? undefined : 'The file ends in the middle of this card.';
    yield { row, fault, isOurs: card.producer === producerId, ...card };
  }
}

/** Reads all of a file, so that one which is refused has changed nothing. */
export async function readContactFile(bytes: Buffer, country: string, chosen?: ColumnRole[]): Promise<ContactFile> {
  await refuseOtherKinds(bytes);
  const { text, doubt } = textOf(bytes, country);
  if (!text.trim()) throw new Refusal('invalid', 'This file is empty.');
  const format = /^[ \t]*BEGIN: ?VCARD[ \t]*$/im.test(text.slice(0, 2000)) ? 'vcard' : 'csv';
  const { columns, records } = format === 'csv' ? openSheet(text, chosen) : { columns: [], records: cardsOf(text) };
  const understood = format === 'vcard' || describesContacts(columns.map(({ role }) => role));
  const file: ContactFile = { format, columns, doubt, understood, entries: [], skipped: [], leftOut: [] };
  if (!understood) return file;
  await eachInSlices(records, (record) => {
    const { row } = record;
    const reading = readRecord(record, country);
    if ('skipped' in reading) {
      file.skipped.push({ row, reason: reading.skipped });
    } else {
      file.entries.push({ row, details: reading.details });
      for (const reason of reading.leftOut.slice(0, limits.contactNumbers)) file.leftOut.push({ row, reason });
    }
  });
  return file;
}
