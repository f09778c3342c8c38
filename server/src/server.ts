import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { Server } from 'socket.io';
import { createFeatures, type Features, serveFeatures } from './features';
import { refreshCookie } from './features/accounts';
import type { Clock } from './platform/clock';
import type { Config } from './platform/config';
import { sweepScratch } from './platform/files/scratch';
import { keepHouse } from './platform/housekeeping';
import { Api } from './platform/http/api';
import { createHttpServer } from './platform/http/httpServer';
import { serveOpenApi } from './platform/http/openApi';
import { serveWebApp } from './platform/http/webApp';
import { openPlatform, type Platform } from './platform/platform';
import { defineRelay } from './platform/realtime/relay';
import { Sockets } from './platform/realtime/sockets';
import {
  askToReconnect,
  attachSockets,
  createSocketServer,
  deliverThrough,
  dropStalledClients,
} from './platform/realtime/transport';

export interface RunningServer {
  platform: Platform;
  features: Features;
  fastify: FastifyInstance;
  /** Stops taking work, finishes what was taken, and closes everything. */
  stop(): Promise<void>;
}

async function addMetrics({ fastify, platform, features }: Omit<RunningServer, 'stop'>, io: Server): Promise<void> {
  const { metricsToken } = platform.config;
  if (!metricsToken) return;
  const { serveMetrics } = await import('./platform/http/metrics');
  serveMetrics(fastify, metricsToken, {
    sockets: () => io.sockets.sockets.size,
    overdueJobs: () => platform.jobs.countOverdue(),
    onStored: (count) =>
      features.messaging.signals.written.listen((tx, { added }) => tx.afterCommit(() => count(added.length))),
  });
}

export async function startServer(config: Config, clock: Clock, webAppDir: string): Promise<RunningServer> {
  const io = createSocketServer(config);
  const platform = await openPlatform(config, clock, deliverThrough(io));
  try {
    defineRelay(platform.jobs, (dispatch) => platform.realtime.send(dispatch));
    platform.bus.onDoubt(() => askToReconnect(io));
    const features = createFeatures(platform);
    const { authenticate } = features.automation.tokens;
    const fastify = createHttpServer(platform);
    await addMetrics({ fastify, platform, features }, io);
    const sockets = new Sockets(io, platform, authenticate);
    await serveFeatures(features, platform, new Api(fastify, platform, authenticate), sockets);
    serveOpenApi(fastify, refreshCookie.nameFor(config.publicUrl.startsWith('https:')));
    await serveWebApp(fastify, webAppDir);
    attachSockets(io, fastify.server, config);
    // After a restart every client comes back at once.
    await fastify.listen({ port: config.port, host: config.host, backlog: 4096 });
    // With PORT=0 the system picks the port, which is known only now.
    config.port = (fastify.server.address() as AddressInfo).port;
    config.publicUrl = config.publicUrl.replace(/:0$/, `:${config.port}`);
    platform.jobs.start();
    const stopWatching = dropStalledClients(io, clock);
    const stopHousekeeping = keepHouse(clock, platform.log, [
      () => sweepScratch(config.dataDir),
      () => features.recordings.sweep(),
      () => features.automation.courier.sweep(),
      () => features.accounts.sessions.sweep(),
      () => features.accounts.onboarding.sweep(),
      () => features.accounts.resets.sweep(),
    ]);

    const stop = async (): Promise<void> => {
      stopWatching();
      await sockets.drain();
      askToReconnect(io);
      features.integrations.connectors.stop();
      features.meetings.gateway.stop();
      await fastify.close();
      io.engine.close();
      await Promise.all([platform.jobs.stop(), stopHousekeeping(), features.recordings.close()]);
      features.notifications.targets.gateways.close();
      await platform.close();
    };
    return { platform, features, fastify, stop };
  } catch (error) {
    await platform.close();
    throw error;
  }
}
