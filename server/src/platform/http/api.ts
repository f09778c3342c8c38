import { parseInput, Refusal, type Route, type RouteAnswer, type RouteRequest } from '@bpc/protocol';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Authenticate, Caller } from '../caller';
import type { Platform } from '../platform';
import type { RateLimit } from '../rateLimits';
import { requireFeature } from '../refusals';
import { addressOf, isCrossOrigin } from './provenance';
import { callers } from './refusing';

type Call<R extends Route> = RouteRequest<R> & {
  request: FastifyRequest;
  reply: FastifyReply;
} & (R extends { access: 'public' } ? unknown : { caller: Caller });

/** Serves the protocol's routes: sign-in, plan, rate limit and validation happen here, once, for all of them. */
export class Api {
  private readonly personLimit: RateLimit;
  private readonly addressLimit: RateLimit;

  constructor(
    /** For the few routes that are pages or bytes, not JSON. */
    readonly fastify: FastifyInstance,
    private readonly platform: Platform,
    private readonly authenticate: Authenticate,
  ) {
    this.personLimit = platform.rateLimit({ name: 'requests', uses: 1000, seconds: 10 });
    // A whole office can share one address.
    this.addressLimit = platform.rateLimit({ name: 'public', uses: 1000, seconds: 10 });
  }

  on<R extends Route>(route: R, handle: (call: Call<R>) => Promise<RouteAnswer<R>>, scope = this.fastify): void {
    scope.route({
      method: route.method,
      url: route.path,
      // Before the body is read, so that a stranger cannot make the server take one in.
      onRequest: (request) => this.admit(route, request),
      handler: async (request, reply) => {
        const answer = await handle({
          request,
          reply,
          caller: callers.get(request),
          params: route.params && parseInput(route.params, request.params),
          query: route.query && parseInput(route.query, request.query),
          body: route.body && parseInput(route.body, request.body),
        } as unknown as Call<R>);
        return (route.response ?? route.bytes) ? answer : reply.code(204).send();
      },
    });
  }

  /** The `onRequest` hook of whatever needs no sign-in. Under `/auth`, cookies and forms count, so other sites may not post. */
  readonly admitAnyone = async (request: FastifyRequest): Promise<void> => {
    const { method, routeOptions, headers } = request;
    await this.addressLimit.use(addressOf(request));
    if (method === 'POST' && routeOptions.url?.startsWith('/auth/') && isCrossOrigin(headers, this.platform.config)) {
      throw new Refusal('forbidden', 'This request came from another site.');
    }
  };

  private async admit(route: Route, request: FastifyRequest): Promise<void> {
    if (route.access === 'public') return this.admitAnyone(request);
    const caller = await this.authenticate(/^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1], route);
    callers.set(request, caller);
    await this.personLimit.use(caller.userId);
    if (route.access === 'admin' && caller.role !== 'admin') {
      throw new Refusal('forbidden', 'Only an administrator can do this.');
    }
    if (route.feature) requireFeature(caller, route.feature);
  }
}
