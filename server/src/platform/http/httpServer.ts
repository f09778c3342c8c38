import { readFileSync } from 'node:fs';
import type { Socket } from 'node:net';
import { createSecureContext } from 'node:tls';
import { errorStatus, Refusal } from '@bpc/protocol';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyReply } from 'fastify';
import type { Config } from '../config';
import helmet from 'helmet';
import type { Platform } from '../platform';
import { asRefusal } from '../refusals';

function refuse(reply: FastifyReply, refusal: Refusal): FastifyReply {
  if (refusal.retryAfterMs) void reply.header('retry-after', Math.ceil(refusal.retryAfterMs / 1000));
  return reply.code(errorStatus[refusal.code]).send({ error: refusal.toProblem() });
}

/** Fastify's own refusals, such as malformed JSON or an oversize body, in the API's form. */
function fromFastify({ statusCode = 500, message }: FastifyError): Refusal | undefined {
  if (statusCode >= 500) return undefined;
  return new Refusal(statusCode === 413 ? 'too_large' : statusCode === 404 ? 'not_found' : 'invalid', message);
}

function readCertificate({ certFile, keyFile }: NonNullable<Config['tls']>): { cert: Buffer; key: Buffer } {
  try {
    const pair = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(pair);
    return pair;
  } catch (cause) {
    const reason = (cause as Error).message;
    throw new Error(`TLS_CERT and TLS_KEY must be a readable PEM certificate and its key (${reason}).`, { cause });
  }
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

export function createHttpServer({ config, log, database }: Platform): FastifyInstance {
  const secure = config.publicUrl.startsWith('https:');
  const handleError = (error: FastifyError, _: unknown, reply: FastifyReply): void =>
    void refuse(reply, fromFastify(error) ?? asRefusal(error, log));
  const fastify: FastifyInstance = Fastify({
    https: config.tls ? readCertificate(config.tls) : null,
    trustProxy: config.trustProxy ?? false,
    frameworkErrors: handleError,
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
  // Built once: Fastify's own plugin for this parses the policy again for each request.
  const addHeaders = helmet({
    hsts: secure && { includeSubDomains: false },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  fastify.addHook('onRequest', (request, reply, done) => addHeaders(request.raw, reply.raw, () => done()));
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
