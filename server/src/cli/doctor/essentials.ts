import type { Config } from '../../platform/config';
import { checkCertificate } from './address';
import { checkKey } from './database';
import { type Check, runChecks } from './finding';
import { checkDataFolder, checkFfmpegIsThere, checkNode, checkTranscriber, checkWebApp } from './machine';
import { checkFileStore, checkRedis } from './stores';

/** Mail, the virus scanner, the relay and Janus are not among these: people can go on writing while those are away. */
const essentials: Record<string, Check> = {
  checkNode,
  checkDataFolder,
  checkKey,
  checkRedis,
  checkFileStore,
  checkCertificate,
  checkWebApp,
  checkFfmpegIsThere,
  checkTranscriber,
};

/** Throws a sentence about the first setting with which the server would not work, before anything is written. */
export async function requireEssentials(config: Config): Promise<void> {
  const fault = (await runChecks(essentials, config)).find(({ status }) => status === 'broken');

  if (fault) throw new Error(fault.message);
}
