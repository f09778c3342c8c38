import type { Socket } from 'node:net';
import { Refusal } from '@bpc/protocol';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyReply } from 'fastify';
import { hour } from '../clock';
import type { Platform } from '../platform';
import { asRefusal } from '../refusals';
import { readCertificate } from './certificate';
import { securityHeaders } from './headers';
import { markRefused } from './refusing';

/** Fastify's own refusals, such as malformed JSON or an oversize body, in the API's form. */
function fromFastify({ statusCode = 500, message }: FastifyError): Refusal | undefined {
  if (statusCode >= 500) return undefined;
  return new Refusal(statusCode === 413 ? 'too_large' : statusCode === 404 ? 'not_found' : 'invalid', message);
}

/** Closing waits for every connection, and a browser's spare one or a phone that has lost its signal never ends. */
function dropLingerersOnClose(fastify: FastifyInstance, graceMs = 3000): void {
  const open = new Set<Socket>();
  fastify.server.on('connection', (socket: Socket) => {
    open.add(socket);
    socket.once('close', () => open.delete(socket));
  });
  fastify.addHook('preClose', async () => {
    setTimeout(() => open.forEach((socket) => socket.destroy()), graceMs).unref();
  });
}

export function createHttpServer(platform: Platform): FastifyInstance {
  const { config, log, database } = platform;
  const addHeaders = securityHeaders(config);
  const refuse = (reply: FastifyReply, refusal: Refusal): FastifyReply =>
    markRefused(reply, platform, refusal).send({ error: refusal.toProblem() });
  const handleError = (error: FastifyError, _: unknown, reply: FastifyReply): void =>
    void refuse(reply, fromFastify(error) ?? asRefusal(error, log));
  const fastify: FastifyInstance = Fastify({
    https: config.tls ? readCertificate(config.tls) : null,
    trustProxy: config.trustProxy ?? false,
    // Long enough for the largest file on a slow line. Without it, a body that never ends holds its connection for ever.
    requestTimeout: 2 * hour,
    // These come before any hook.
    frameworkErrors: (error, request, reply) =>
      addHeaders(request.raw, reply.raw, () => handleError(error, request, reply)),
  });

  dropLingerersOnClose(fastify);
  fastify.setErrorHandler(handleError);
  fastify.setNotFoundHandler((_, reply) =>
    refuse(reply, new Refusal('not_found', 'There is nothing at this address.')),
  );
  // Many clients name JSON on every request, with a body or without.
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  fastify.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) =>
    body ? void parseJson(request, body, done) : done(null, undefined),
  );
  fastify.addHook('onRequest', (request, reply, done) => addHeaders(request.raw, reply.raw, done));
  // The route's pattern, never its address, which can hold a link's secret or a search.
  fastify.addHook('onResponse', async (request, reply) => {
    const route = `${request.method} ${request.routeOptions.url}`;
    log.info({ route, status: reply.statusCode, ms: Math.round(reply.elapsedTime) }, 'request');
  });

  fastify.get('/health', async () => {
    await database.sql.selectFrom('serverFacts').select('name').limit(1).execute();
    return { status: 'ok' };
  });
  return fastify;
}
