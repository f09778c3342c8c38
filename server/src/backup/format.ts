// What lies in a backup, in order: the manifest, raw recordings, tables, files, the contents and the checksums.
import * as z from 'zod';

export const formatName = 'business-phone-chat backup';
export const formatVersion = 1;

export const manifestName = 'manifest.json';
export const contentsName = 'contents.json';

/** What every version of the format begins with. */
export const signatureSchema = z.object({ format: z.literal(formatName), version: z.number() });

export const manifestSchema = signatureSchema.extend({
  /** The moment that the tables show. */
  takenAt: z.iso.datetime(),
  database: z.string(),
  migrations: z.array(z.string()).min(1),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const contentsSchema = z.object({
  /** By table. */
  rows: z.record(z.string(), z.number()),
  files: z.number(),
  fileBytes: z.number(),
  /** Keys of files that the tables name, which people deleted before they could be copied. */
  deletedFiles: z.array(z.string()),
  /** Keys of files that the server should have had, and did not. */
  lostFiles: z.array(z.string()),
});
export type Contents = z.infer<typeof contentsSchema>;

export type Place = { kind: 'tables'; table: string } | { kind: 'files' | 'recordings'; key: string };

export const partName = (table: string, part: number): string =>
  `tables/${table}/${String(part).padStart(6, '0')}.jsonl.gz`;

/** What an entry holds. No name that passes can lead out of a folder. */
export function placeOf(name: string): Place | undefined {
  const [, table] = /^tables\/(\w+)\/\d+\.jsonl\.gz$/.exec(name) ?? [];
  if (table) return { kind: 'tables', table };
  const [, kind, key] = /^(files|recordings)\/(\w[\w.%-]{1,200})$/.exec(name) ?? [];
  return key ? { kind: kind as 'files' | 'recordings', key } : undefined;
}

export const countRows = ({ rows }: Contents): number => Object.values(rows).reduce((sum, count) => sum + count, 0);

/** Told how far a stage of the work has come. `done` equals `total` at its end. */
export type Progress = (stage: string, done: number, total: number) => void;
