import { readFileSync } from 'node:fs';
import { errorStatus, Refusal } from '@bpc/protocol';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyReply } from 'fastify';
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

export async function createHttpServer({ config, log, database }: Platform): Promise<FastifyInstance> {
  const secure = config.publicUrl.startsWith('https:');
  const handleError = (error: FastifyError, _: unknown, reply: FastifyReply): FastifyReply =>
    refuse(reply, fromFastify(error) ?? asRefusal(error, log));
  const fastify: FastifyInstance = Fastify({
    https: config.tls ? { cert: readFileSync(config.tls.certFile), key: readFileSync(config.tls.keyFile) } : null,
    trustProxy: config.trustProxy ?? false,
    frameworkErrors: handleError,
  });

  fastify.setErrorHandler(handleError);
  fastify.setNotFoundHandler((_, reply) =>
    refuse(reply, new Refusal('not_found', 'There is nothing at this address.')),
  );
  // Many clients name JSON on every request, with a body or without.
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  fastify.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) =>
    body ? void parseJson(request, body, done) : done(null, undefined),
  );
  await fastify.register(helmet, {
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
