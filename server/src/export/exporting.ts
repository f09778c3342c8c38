import type { Progress } from '../backup/format';
import { audit } from '../features/accounts';
import { type ArchiveWriter, writeArchive } from '../platform/archive/writeArchive';
import { timestamp } from '../platform/clock';
import type { Handle } from '../platform/database/database';
import { longSnapshot, streamRows } from '../platform/database/streaming';
import { type FileStore, unlessMissing } from '../platform/files/fileStore';
import type { Platform } from '../platform/platform';
import { parts } from './contents';
import { scopeOf } from './part';
import { pathOfFile, pathOfPhoto } from './paths';
import { heldFiles } from './teamParts';

export interface ExportManifest {
  format: 'business-phone-chat-export';
  version: 1;
  organisation: { id: string; name: string };
  exportedAt: string;
  /** The number of lines in each JSON Lines file, by its name without the ending. */
  records: Record<string, number>;
  files: number;
  fileBytes: number;
  /** Paths that a record names, and whose bytes the store no longer had. */
  missingFiles: string[];
}

/** One export, while it is being written. */
class Exporting {
  constructor(
    private readonly db: Handle,
    private readonly archive: ArchiveWriter,
    private readonly manifest: ExportManifest,
    private readonly progress: Progress,
  ) {}

  async records(): Promise<void> {
    const { db, progress } = this;
    const { organisation, records } = this.manifest;
    let [done, total] = [0, 0];
    for (const [name, part] of Object.entries(parts)) total += records[name] = await part.count(db, organisation.id);
    async function* linesOf(source: AsyncIterable<object>): AsyncGenerator<string> {
      for await (const record of source) {
        yield `${JSON.stringify(record)}\n`;
        progress('Writing records', ++done, total);
      }
    }
    for (const [name, part] of Object.entries(parts))
      await this.archive.add(`${name}.jsonl`, linesOf(part.records(db, organisation.id)));
  }

  /** A stored file never changes, so it is as it was at the records' moment, or else has gone. */
  async files(store: FileStore): Promise<void> {
    const { db, manifest } = this;
    const scope = scopeOf(db, manifest.organisation.id);
    const people = await scope.people.select('photoId').where('photoId', 'is not', null).execute();
    let done = 0;
    const total = people.length + (manifest.records.files ?? 0);
    const copy = async (key: string, path: string): Promise<void> => {
      const bytes = await store.read(key).catch(unlessMissing);
      if (bytes) {
        manifest.fileBytes += await this.archive.add(path, bytes);
        manifest.files += 1;
      } else manifest.missingFiles.push(path);
      this.progress('Copying files', ++done, total);
    };
    for (const { id, photoId } of people) if (photoId) await copy(photoId, pathOfPhoto(id));
    for await (const { id, fileName } of streamRows(db, heldFiles(scope).select(['id', 'fileName'])))
      await copy(id, pathOfFile(id, fileName));
  }
}

/** Writes one organisation's data, as of one moment, in the form that docs/export.md describes. */
export async function exportOrganisation(
  { database, files, clock }: Platform,
  orgId: string,
  path: string,
  { replace = false, progress = () => {} }: { replace?: boolean; progress?: Progress } = {},
): Promise<ExportManifest> {
  async function write(db: Handle, archive: ArchiveWriter): Promise<ExportManifest> {
    const organisations = db.sql.selectFrom('organisations').select(['id', 'name']);
    const organisation = await organisations.where('id', '=', orgId).executeTakeFirst();
    if (!organisation) throw new Error(`No organisation has the id ${orgId}.`);
    const manifest: ExportManifest = {
      ...{ format: 'business-phone-chat-export', version: 1, organisation, exportedAt: timestamp(clock) },
      ...{ records: {}, files: 0, fileBytes: 0, missingFiles: [] },
    };
    const exporting = new Exporting(db, archive, manifest, progress);
    await exporting.records();
    await exporting.files(files);
    await archive.add('manifest.json', `${JSON.stringify(manifest, null, 2)}\n`);
    return manifest;
  }

  async function fill(archive: ArchiveWriter): Promise<ExportManifest> {
    const manifest = await longSnapshot(database, (db) => write(db, archive));
    // Before the archive takes its name, so that none is left that the log does not show.
    const deed = { orgId, actorId: null, action: 'organisation.exported', subjectId: orgId } as const;
    await database.write((tx) => audit(tx, clock, [deed]));
    return manifest;
  }

  return writeArchive(path, fill, { replace });
}
