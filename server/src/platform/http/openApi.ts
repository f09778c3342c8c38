import type { FastifyInstance } from 'fastify';

/** The description is loaded and built on the first request for it, so that starting costs nothing more. */
export function serveOpenApi(fastify: FastifyInstance, refreshCookie: string): void {
  let text: Promise<string> | undefined;
  fastify.get('/openapi.json', (_, reply) => {
    void reply.type('application/json');
    return (text ??= import('@bpc/protocol/openapi').then(({ describeApi }) =>
      JSON.stringify(describeApi(refreshCookie)),
    ));
  });
}
