import { stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { backUp } from '../backup/backup';
import { type Contents, countRows, type Progress } from '../backup/format';
import { restore as restoreArchive, type Restored } from '../backup/restore';
import type { Reconnection } from '../backup/settling';
import { type Clock, systemClock } from '../platform/clock';
import { type Config, readConfig } from '../platform/config';
import { secretFileIn } from '../platform/identity';
import { counted, type Result } from './output';
import { progressOnStderr } from './progress';

interface Options {
  replace?: boolean;
  quiet?: boolean;
}

function summarise(contents: Contents): { counts: object; sentence: string; warnings: string[] } {
  const { rows, files, fileBytes, deletedFiles, lostFiles } = contents;
  const { organisations = 0, messages = 0 } = rows;
  const kinds = [counted(organisations, 'organisation'), counted(messages, 'message'), counted(files, 'file')];
  const warnings = [];
  if (deletedFiles.length > 0)
    warnings.push(`Left out: ${counted(deletedFiles.length, 'file')} that people deleted while the backup ran.`);
  if (lostFiles.length > 0) {
    const lost = counted(lostFiles.length, 'file');
    warnings.push(`Missing: ${lost} that the file store should have had, such as ${lostFiles[0]}.`);
  }
  return {
    counts: { organisations, messages, rows: countRows(contents), files, fileBytes, deletedFiles, lostFiles },
    sentence: new Intl.ListFormat('en-GB').format(kinds),
    warnings,
  };
}

async function withProgress<Outcome>(
  work: (config: Config, clock: Clock, path: string, options: Options & { progress?: Progress }) => Promise<Outcome>,
  file: string,
  { replace, quiet }: Options,
): Promise<[Outcome, Config]> {
  const config = readConfig(process.env);
  const progress = quiet ? undefined : progressOnStderr();
  const working = work(config, systemClock, file, { replace, progress: progress?.report });
  return [await working.finally(() => progress?.end()), config];
}

export async function backup(file: string, options: Options): Promise<Result[]> {
  const [made, { secretKey, dataDir }] = await withProgress(backUp, file, options);
  // The rows are worth keeping even so, but a nightly run with the wrong settings must not pass for a success.
  if (made.lostFiles.length > 0 && made.files === 0)
    throw new Error(`${file} was written without any of the stored files: check DATA_DIR and the S3 settings.`);
  const { counts, sentence, warnings } = summarise(made);
  const { size: bytes } = await stat(file);
  const key = secretKey ? 'SECRET_KEY' : `The key in ${secretFileIn(dataDir)}`;
  const lines = [
    `Backed up ${sentence} to ${resolve(file)} (${(bytes / 1e6).toFixed(1)} MB).`,
    ...warnings,
    `${key} is not in it. Keep a copy of the key somewhere else: a restore needs it for integrations and two-step sign-in.`,
  ];
  return [{ data: { file: resolve(file), bytes, takenAt: made.takenAt, ...counts }, text: lines.join('\n') }];
}

const remedies: Record<Reconnection['kind'], (name: string) => string> = {
  singleSignOn: (name) =>
    `single sign-on with ${name}: enter its client secret. If it is the only way in, start with "user reset EMAIL".`,
  secondFactor: (name) =>
    `the authenticator app of ${name}: they sign in with a recovery code and set it up again, or need "user reset EMAIL".`,
  crm: (name) => `the CRM "${name}": enter its settings again.`,
  webhook: (name) => `the webhook "${name}": remove it and add it again.`,
  webPush: (name) => `${name}: each browser subscribes again when its person signs in.`,
};

function describeAftermath({ held, ended, sameKey, reconnect, replaced }: Restored): string[] {
  const list = (heading: string, items: [number, string, string?][]): string[] => {
    const present = items.filter(([count]) => count > 0).map((item) => counted(...item));
    return present.length > 0 ? [`${heading}: ${present.join(', ')}.`] : [];
  };
  const lines = [
    'Everyone has to sign in again. Messages that wait on their devices go out then.',
    ...list('Ended, and to be made anew', [
      [ended.apiTokens, 'API token'],
      [ended.invitations, 'invitation'],
    ]),
    ...list('Marked as failed, since they may have gone out already', [
      [held.scheduledMessages, 'scheduled message'],
      [held.texts, 'text'],
      [held.faxes, 'fax', 'faxes'],
      [held.webhookDeliveries, 'webhook delivery', 'webhook deliveries'],
    ]),
  ];
  if (replaced.schema) lines.push(`The tables that were here are now in the schema ${replaced.schema}.`);
  if (replaced.folder) lines.push(`What the data folder held is now in ${replaced.folder}.`);
  if (sameKey) return lines;
  const otherKey = 'SECRET_KEY is not the key that this backup was made under';
  if (reconnect.length === 0) return [...lines, `${otherKey}, but no integration depended on it.`];
  return [
    ...lines,
    `${otherKey}. Set that key and restore again with --replace, or reconnect these:`,
    ...reconnect.map(({ organisation, kind, name }) => `  ${organisation}, ${remedies[kind](name)}`),
  ];
}

export async function restore(file: string, options: Options): Promise<Result[]> {
  const [restored] = await withProgress(restoreArchive, file, options);
  const { takenAt, held, ended, sameKey, reconnect, replaced } = restored;
  const { counts, sentence, warnings } = summarise(restored);
  const lines = [`Restored ${sentence}, as of ${takenAt}.`, ...warnings, ...describeAftermath(restored)];
  const data = { file: resolve(file), takenAt, ...counts, held, ended, sameKey, reconnect, replaced };
  return [{ data, text: lines.join('\n') }];
}
