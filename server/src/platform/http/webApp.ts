import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { contentPolicy } from './headers';

const own = "'self'";
const appPolicy = contentPolicy({
  'script-src': own,
  'worker-src': own,
  'connect-src': own,
  'font-src': own,
  'manifest-src': own,
  'form-action': own,
  'img-src': `${own} data: blob:`,
  'media-src': `${own} blob:`,
  // React Navigation and expo-font write style elements as they run, so no hash can name them.
  'style-src': "'unsafe-inline'",
  'style-src-attr': "'none'",
});

/** Serves the built web app under `/app/`. Any address there that is not a file is one of the app's screens. */
export async function serveWebApp(fastify: FastifyInstance, root: string): Promise<void> {
  await fastify.register(fastifyStatic, { root, serve: false, preCompressed: true });
  for (const url of ['/', '/app']) fastify.get(url, (_, reply) => reply.redirect('/app/'));
  fastify.get<{ Params: { '*': string } }>('/app/*', (request, reply) => {
    const path = request.params['*'];
    reply.header('content-security-policy', appPolicy);
    // These have a hash of their content in their names.
    if (/^(_expo|assets)\//.test(path)) return reply.sendFile(path, { immutable: true, maxAge: '1y' });
    // Its scope takes in `/app` itself, which is above its own folder.
    if (path === 'worker.js') reply.header('service-worker-allowed', '/app');
    return reply.sendFile(/^[\w-]+\.\w+$/.test(path) ? path : 'index.html', { maxAge: 0 });
  });
}
