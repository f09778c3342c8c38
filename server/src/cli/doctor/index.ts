import { type Config, readConfig } from '../../platform/config';
import type { Result } from '../output';
import { checkAddress, checkCertificate, checkServer } from './address';
import { checkDatabase, checkKey } from './database';
import { checkFfmpeg } from './ffmpeg';
import { broken, exitDespiteSockets, type Finding, ok, runChecks, warning } from './finding';
import { checkDataFolder, checkFreeSpace, checkNode, checkTranscriber, checkWebApp } from './machine';
import { checkRelay } from './relay';
import { checkScanner } from './scanner';
import { checkApns, checkFcm, checkJanus, checkMail } from './services';
import { checkFileStore, checkRedis } from './stores';

export async function examine(environment: NodeJS.ProcessEnv, builtWebAppDir: string): Promise<Finding[]> {
  let config: Config;
  try {
    config = readConfig(environment);
  } catch (error) {
    return [{ part: 'Settings', ...broken((error as Error).message) }];
  }
  return runChecks(
    {
      Settings: () => ok('They are well formed.'),
      'Node.js': checkNode,
      'Data folder': checkDataFolder,
      'Free space': checkFreeSpace,
      Database: checkDatabase,
      Key: () => checkKey(config).catch(() => warning('It cannot be checked until the database can be read.')),
      Redis: checkRedis,
      S3: checkFileStore,
      'Virus scan': checkScanner,
      Address: checkAddress,
      TLS: checkCertificate,
      Server: checkServer,
      'Web app': () => checkWebApp(config, builtWebAppDir),
      ffmpeg: checkFfmpeg,
      Transcriber: checkTranscriber,
      Mail: checkMail,
      'iOS push': checkApns,
      'Android push': checkFcm,
      TURN: checkRelay,
      Janus: checkJanus,
    },
    config,
  );
}

export async function doctor(builtWebAppDir: string): Promise<Result[]> {
  const findings = await examine(process.env, builtWebAppDir);
  if (findings.some(({ status }) => status === 'broken')) process.exitCode = 1;
  exitDespiteSockets();
  return findings.map((data) => ({ data, text: `${data.status.padEnd(9)}${data.part.padEnd(14)}${data.message}` }));
}
