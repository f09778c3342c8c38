import type * as z from 'zod';
import type { Feature } from './accounts/plans';

/** One HTTP request: the server validates by it, the app is typed by it, and OpenAPI is made from it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Who may call it. Left out, any signed-in person. */
  access?: 'public' | 'admin';
  /** Refused unless the caller's plan and country include this. Old records stay readable, so reading needs none. */
  feature?: Feature;
  /** Answers even when the organisation has no active plan. */
  withoutPlan?: true;
  /** It makes a credential or changes how someone signs in, so an API token is refused, as on every `admin` route. */
  inPerson?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request is one file, as the multipart field `file`. */
  multipart?: true;
  /** The server works on files before it answers, so a client waits as long as for an upload. */
  slow?: true;
  /** Left out, the answer is 204. */
  response?: z.ZodType;
  /** The answer is a file. */
  bytes?: true;
}

type Part = 'params' | 'query' | 'body';

/** What a client passes. */
export type RouteInput<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> } & (R extends { multipart: true }
  ? { body: FormData }
  : unknown);
/** What a handler receives, once validated. */
export type RouteRequest<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };
export type RouteAnswer<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R['response']>
  : R extends { bytes: true }
    ? unknown
    : void;

export function fillPath(route: Route, params: unknown): string {
  return route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent((params as Record<string, string>)[name] ?? ''),
  );
}
