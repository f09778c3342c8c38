import { fillPath, problemSchema, Refusal, type Route, type RouteAnswer, type RouteInput } from '@bpc/protocol';
import axios, { type AxiosInstance } from 'axios';
import { Unreachable } from './failure';

const timeoutMs = 15_000;
const formTimeoutMs = 120_000;

/** The input can be left out for a route that takes none. */
export type Arguments<R extends Route> =
  object extends RouteInput<R> ? [input?: RouteInput<R>] : [input: RouteInput<R>];

/** The error that an unsuccessful answer stands for. */
export function failureOf(answer: { error?: unknown } | undefined): Error {
  const { data: problem } = problemSchema.safeParse(answer?.error);
  return problem ? new Refusal(problem.code, problem.message, problem.retryAfterMs) : new Unreachable();
}

/** Requests to one server. Every failure comes out as a `Refusal` or as `Unreachable`. */
export class Transport {
  private readonly http: AxiosInstance;

  constructor(readonly serverUrl: string) {
    this.http = axios.create({ baseURL: serverUrl, validateStatus: null });
  }

  async send<R extends Route>(
    route: R,
    input: RouteInput<R> | undefined,
    accessToken?: string,
  ): Promise<RouteAnswer<R>> {
    const { params, query, body } = (input ?? {}) as { params?: unknown; query?: unknown; body?: unknown };
    const response = await this.http
      .request<{ error?: unknown } | undefined>({
        method: route.method,
        url: fillPath(route, params),
        params: query,
        data: body ?? (route.method === 'GET' ? undefined : {}),
        timeout: body instanceof FormData || route.slow ? formTimeoutMs : timeoutMs,
        headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
      })
      .catch((error: unknown) => {
        throw new Unreachable(error);
      });
    // A captive portal answers 200 too, with a page.
    const answered = !route.response || typeof response.data === 'object';
    if (response.status < 300 && answered) return response.data as RouteAnswer<R>;
    throw failureOf(response.data);
  }
}
