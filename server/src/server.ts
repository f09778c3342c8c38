import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { createFeatures, type Features, serveFeatures } from './features';
import type { Clock } from './platform/clock';
import type { Config } from './platform/config';
import { sweepScratch } from './platform/files/scratch';
import { Api } from './platform/http/api';
import { createHttpServer } from './platform/http/httpServer';
import { serveWebApp } from './platform/http/webApp';
import { openPlatform, type Platform } from './platform/platform';
import { defineRelay } from './platform/realtime/relay';
import { Sockets } from './platform/realtime/sockets';
import { createSocketServer, deliverThrough } from './platform/realtime/transport';

export interface RunningServer {
  platform: Platform;
  features: Features;
  fastify: FastifyInstance;
  /** Stops taking work, finishes what was taken, and closes everything. */
  stop(): Promise<void>;
}

export async function startServer(config: Config, clock: Clock, webAppDir: string): Promise<RunningServer> {
  const io = createSocketServer();
  const deliver = deliverThrough(io);
  const platform = await openPlatform(config, clock, deliver);
  try {
    await sweepScratch(config.dataDir);
    defineRelay(platform.jobs, deliver);
    const features = createFeatures(platform);
    const { authenticate } = features.accounts;
    const fastify = await createHttpServer(platform);
    const api = new Api(fastify, platform, authenticate);
    await serveFeatures(features, platform, api, new Sockets(io, platform, authenticate));
    await serveWebApp(fastify, webAppDir);
    io.attach(fastify.server);
    // Closing the transport, not the Socket.IO session, is what makes stock clients reconnect unasked.
    fastify.addHook('preClose', async () => {
      await features.messaging.posting.idle();
      io.engine.close();
    });
    // After a restart every client comes back at once.
    await fastify.listen({ port: config.port, host: config.host, backlog: 4096 });
    // With PORT=0 the system picks the port, which is known only now.
    config.port = (fastify.server.address() as AddressInfo).port;
    config.publicUrl = config.publicUrl.replace(/:0$/, `:${config.port}`);
    platform.jobs.start();

    const stop = async (): Promise<void> => {
      await fastify.close();
      await platform.jobs.stop();
      features.notifications.targets.gateways.close();
      await features.messaging.posting.idle();
      await platform.database.close();
    };
    return { platform, features, fastify, stop };
  } catch (error) {
    await platform.database.close();
    throw error;
  }
}
