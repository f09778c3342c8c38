import {
  fillPath,
  type Problem,
  Refusal,
  type Route,
  type RouteAnswer,
  type RouteInput,
  routes,
  type Tokens,
} from '@bpc/protocol';
import { decodeJwt } from 'jose';
import type { Clock } from '../../src/platform/clock';
import { RecordingSocket } from './recordingSocket';

interface Answer {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, and otherwise text. */
  body: ReturnType<typeof JSON.parse>;
}

/** A caller who is not signed in. */
export class TestClient {
  constructor(protected readonly url: string) {}

  async accessToken(): Promise<string | undefined> {
    return undefined;
  }

  /** Any request, with whatever answer it gets. `URLSearchParams` and `FormData` go as forms, and other bodies as JSON. */
  async request(method: string, path: string, body?: unknown, headers: Record<string, string> = {}): Promise<Answer> {
    const token = await this.accessToken();
    const isJson = body !== undefined && !(body instanceof URLSearchParams || body instanceof FormData);
    const response = await fetch(new URL(path, this.url), {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        // A kept connection would be a dead one after a restart.
        connection: 'close',
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    const isParsed = text && response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isParsed ? JSON.parse(text) : text };
  }

  /** A route of the protocol, with whatever answer it gets. */
  attempt(route: Route, input: { params?: unknown; query?: unknown; body?: unknown } = {}) {
    const given = Object.entries(input.query ?? {}).filter(([, value]) => value !== undefined);
    const query = given.length > 0 ? `?${new URLSearchParams(given)}` : '';
    return this.request(route.method, fillPath(route, input.params) + query, input.body);
  }

  /** A route of the protocol. It throws the server's refusal, and checks an answer against the route's schema. */
  async call<R extends Route>(route: R, input?: Partial<RouteInput<R>>): Promise<RouteAnswer<R>> {
    const { status, body } = await this.attempt(route, input);
    if (status >= 400) {
      const { code, message, retryAfterMs } = body.error as Problem;
      throw new Refusal(code, message, retryAfterMs);
    }
    route.response?.parse(body);
    return route.response ? body : (undefined as RouteAnswer<R>);
  }

  async connect() {
    return RecordingSocket.connect(this.url, await this.accessToken());
  }
}

/** One signed-in device of a person. Like the app, it refreshes a token that the clock has overtaken. */
export class TestPerson extends TestClient {
  readonly id: string;
  readonly orgId: string;
  readonly deviceId: string;

  constructor(
    url: string,
    private readonly clock: Clock,
    readonly email: string,
    public tokens: Tokens,
  ) {
    super(url);
    const claims = decodeJwt<{ sub: string; org: string; dev: string }>(tokens.accessToken);
    [this.id, this.orgId, this.deviceId] = [claims.sub, claims.org, claims.dev];
  }

  override async accessToken() {
    if (Number(decodeJwt(this.tokens.accessToken).exp) * 1000 <= this.clock.now().getTime()) {
      const body = { refreshToken: this.tokens.refreshToken };
      this.tokens = await new TestClient(this.url).call(routes.issueTokens, { body });
    }
    return this.tokens.accessToken;
  }
}
