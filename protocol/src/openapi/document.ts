// Imported as `@bpc/protocol/openapi`, by the server alone.
import * as z from 'zod';
import type { Route } from '../route';
import { routes } from '../routes';
import { Components, type JsonSchema } from './components';
import { describeErrors, describeOperation, json } from './operation';
import { describeSockets, type Namespaces } from './sockets';
import { tags, tagsOf } from './tags';
import { describeWebhooks } from './webhooks';

export interface ApiDescription {
  [section: string]: unknown;
  paths: Record<string, Record<string, object>>;
  webhooks: Record<string, object>;
  components: { schemas: Record<string, JsonSchema>; responses: object; securitySchemes: object };
  'x-socket-io': Namespaces;
}

const serverRoutes: Record<string, Route> = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server is ready',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  describeApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This description',
    access: 'public',
    response: z.looseObject({ openapi: z.string() }),
  },
};

const slackPayload = {
  type: 'object',
  properties: { text: { type: 'string' }, blocks: { type: 'array' }, attachments: { type: 'array' } },
};

/** What a route's declaration cannot say, because its handler reads the request itself. */
const particulars: Record<string, object> = {
  issueTokens: { security: [{}, { refreshCookie: [] }] },
  signOut: { security: [{}, { refreshCookie: [] }] },
  postByWebhook: { requestBody: { required: true, ...json(slackPayload) } },
} satisfies Partial<Record<keyof typeof routes, object>>;

const bearer = { type: 'http', scheme: 'bearer' };

function describeSecurity(refreshCookie: string): object {
  return {
    accessToken: { ...bearer, bearerFormat: 'JWT', description: 'From `POST /auth/token`. It lasts 15 minutes' },
    apiToken: { ...bearer, description: 'From `POST /api-tokens`. It does not expire, and is never an administrator' },
    refreshCookie: { type: 'apiKey', in: 'cookie', name: refreshCookie, description: "A browser's refresh token" },
  };
}

/** The whole API as OpenAPI 3.1, made from the declarations that the server validates by. */
export function describeApi(refreshCookie: string): ApiDescription {
  const components = new Components();
  const paths: ApiDescription['paths'] = {};
  for (const [name, route] of Object.entries<Route>({ ...routes, ...serverRoutes })) {
    const operations = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[route.method.toLowerCase()] = {
      operationId: name,
      tags: name in serverRoutes ? ['Server'] : tagsOf(name),
      ...describeOperation(components, route),
      ...particulars[name],
    };
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Business Phone Chat',
      // The API's own. The server's release is not told to strangers.
      version: '1',
      description: 'Socket.IO events are under `x-socket-io`, by namespace. Answers may gain fields.',
    },
    servers: [{ url: '/' }],
    tags,
    paths,
    webhooks: describeWebhooks(components),
    'x-socket-io': describeSockets(components),
    components: {
      responses: describeErrors(components),
      schemas: components.schemas,
      securitySchemes: describeSecurity(refreshCookie),
    },
  };
}
