import { systemClock } from '../platform/clock';
import { type Config, readConfig } from '../platform/config';
import { type RunningServer, startServer } from '../server';
import { requireEssentials } from './doctor/essentials';
import { exitDespiteSockets } from './doctor/finding';
import type { Result } from './output';

function explain(error: NodeJS.ErrnoException, { port, host, dataDir }: Config): Error {
  const unknownHost = `HOST is ${host}, which is not an address of this machine.`;
  const sentences: Record<string, string> = {
    'listen EADDRINUSE': `Port ${port} is in use: stop what is using it, or set PORT to another.`,
    'listen EACCES': `This user may not listen on port ${port}: set PORT to 1024 or above, and put a proxy in front.`,
    listen: unknownHost,
    getaddrinfo: unknownHost,
    mkdir: `The data folder ${dataDir} cannot be created (${error.code}): check DATA_DIR.`,
  };
  const sentence = sentences[`${error.syscall} ${error.code}`] ?? sentences[error.syscall ?? ''];
  return sentence ? new Error(sentence, { cause: error }) : error;
}

/** Later signals are ignored, since npm passes on the Ctrl+C that the terminal has already sent. */
function stopOnSignal(server: RunningServer): void {
  let stopping: Promise<void> | undefined;
  const fail = (err: unknown): void => {
    server.platform.log.error({ err }, 'could not stop cleanly');
    process.exit(1);
  };
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (stopping ??= server.stop().catch(fail)));
}

export async function start(builtWebAppDir: string): Promise<Result[]> {
  const config = readConfig(process.env);
  await requireEssentials(config).catch((error: unknown) => {
    exitDespiteSockets();
    throw error;
  });
  const server = await startServer(config, systemClock, config.webAppDir ?? builtWebAppDir).catch((error: Error) => {
    throw explain(error, config);
  });
  stopOnSignal(server);
  const setupUrl = await server.features.accounts.onboarding.setUpUrl().catch(async (error: unknown) => {
    await server.stop();
    throw error;
  });
  const { publicUrl: url, dataDir } = config;
  const lines = [`Business Phone Chat is running at ${url}`, `Data folder: ${dataDir}`];
  if (config.redisUrl && !config.s3)
    lines.push('Files are kept there, so every server must share that folder. Or set S3_BUCKET.');
  if (setupUrl) lines.push('', 'Open this link to create your organisation. It works once.', setupUrl, '');
  return [{ data: { url, dataDir, setupUrl }, text: lines.join('\n') }];
}
