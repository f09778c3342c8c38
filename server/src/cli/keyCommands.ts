import { rotateKey } from '../keys/rotation';
import { systemClock } from '../platform/clock';
import { readConfig } from '../platform/config';
import { counted, type Result } from './output';

export async function rotate(): Promise<Result[]> {
  const config = readConfig(process.env);
  const rotated = await rotateKey(config, systemClock, config.newSecretKey);
  const { wasDone, resealed, unreadable, files } = rotated;
  const lines = [
    wasDone
      ? 'The database is under the new key already.'
      : `The database is under the new key, with ${counted(resealed, 'stored secret')} sealed anew.`,
    ...(unreadable > 0 ? [`Still to be reconnected, as before: ${counted(unreadable, 'integration')}.`] : []),
    files
      ? `The new key is in ${files.current}: keep a copy apart from your backups, and start the server.`
      : 'On every server, set SECRET_KEY to the new key and remove NEW_SECRET_KEY. Then start them.',
    `Earlier backups need the old key${files ? `, which is in ${files.previous}: move it somewhere safe` : ''}.`,
    'Everyone has to sign in again. API tokens, invitations, reset links and webhook addresses go on working.',
  ];
  return [{ data: rotated, text: lines.join('\n') }];
}
