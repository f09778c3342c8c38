import { Refusal } from '@bpc/protocol';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { hashSecret } from '../secrets';

export interface Readings {
  sockets(): number;
  overdueJobs(): Promise<number>;
  /** Registers a listener for how many messages each commit stored. */
  onStored(listener: (count: number) => void): void;
}

/** `GET /metrics` for Prometheus, for those who have the token. It names no person, room or organisation. */
export function serveMetrics(fastify: FastifyInstance, token: string, readings: Readings): void {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });
  const sockets = new Gauge({ name: 'chat_sockets', help: 'Connected apps', registers });
  const overdue = new Gauge({
    name: 'chat_jobs_overdue',
    help: 'Jobs whose time has come and that no server has taken',
    registers,
  });
  const stored = new Counter({ name: 'chat_messages_total', help: 'Messages stored', registers });
  const labelNames = ['method', 'route', 'status'] as const;
  const requests = new Histogram({ name: 'chat_request_seconds', help: 'HTTP requests', labelNames, registers });

  readings.onStored((count) => stored.inc(count));
  fastify.addHook('onResponse', async ({ method, routeOptions }, { statusCode: status, elapsedTime }) => {
    requests.observe({ method, route: routeOptions.url ?? 'none', status }, elapsedTime / 1000);
  });
  fastify.get('/metrics', async ({ headers }, reply) => {
    // Comparing hashes takes a time that says nothing about the token.
    if (hashSecret(headers.authorization ?? '') !== hashSecret(`Bearer ${token}`)) {
      throw new Refusal('unauthenticated', 'Send METRICS_TOKEN as a bearer token.');
    }
    sockets.set(readings.sockets());
    overdue.set(await readings.overdueJobs().catch(() => NaN));
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
