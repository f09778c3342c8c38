import { createFeatures, type Features } from '../features';
import { systemClock } from '../platform/clock';
import { readConfig } from '../platform/config';
import { openPlatform, type Platform } from '../platform/platform';
import type { Dispatch } from '../platform/realtime/realtime';
import { defineRelay } from '../platform/realtime/relay';

/** Runs a command on the server's own data, and leaves word for a running server to tell its apps. */
export async function withFeatures<Outcome>(
  work: (features: Features, platform: Platform) => Promise<Outcome>,
): Promise<Outcome> {
  const dispatches: Dispatch[] = [];
  const collect = (dispatch: Dispatch): void => void dispatches.push(dispatch);
  // The server that takes the job tells the others, so a command needs no Redis.
  const platform = await openPlatform({ ...readConfig(process.env), redisUrl: undefined }, systemClock, collect);
  try {
    const outcome = await work(createFeatures(platform), platform);
    if (dispatches.length > 0) {
      // The work is done, and its outcome may hold a link that is shown only once.
      await platform.database
        .write((tx) => defineRelay(platform.jobs, collect).schedule(tx, dispatches))
        .catch((err: unknown) => platform.log.warn({ err }, 'open apps will see this change when they reconnect'));
    }
    return outcome;
  } finally {
    await platform.close();
  }
}
