import * as z from 'zod';

/** Each error code with the HTTP status that carries it. */
export const errorStatus = {
  invalid: 400,
  limit_reached: 400,
  link_expired: 400,
  unauthenticated: 401,
  /** The device was signed out on purpose, so it must wipe what it holds. */
  revoked: 401,
  forbidden: 403,
  not_in_plan: 403,
  /** The subscription is cancelled or has lapsed. What is unsent waits for it to be active again. */
  no_plan: 403,
  not_found: 404,
  conflict: 409,
  archived: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  /** Files wait for the operator to make room. Messages still go. */
  no_space: 507,
} as const;

export type ErrorCode = keyof typeof errorStatus;

export const problemSchema = z.object({
  code: z.enum(Object.keys(errorStatus) as ErrorCode[]),
  message: z.string(),
  retryAfterMs: z.number().optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** True when the same request may succeed later, so a queue should pause and not give up. */
export function isTemporary(code: ErrorCode): boolean {
  return code === 'rate_limited' || code === 'unavailable' || code === 'unauthenticated' || code === 'no_plan';
}

/** A request that was turned down, with a sentence fit to show to the person who made it. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }

  toProblem(): Problem {
    return { code: this.code, message: this.message, retryAfterMs: this.retryAfterMs };
  }
}

/** Parses input, or throws a refusal that names the first field at fault. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.');
  throw new Refusal('invalid', `${field ? `${field}: ` : ''}${issue?.message}`);
}

/** A problem's sentence without the field's name that `parseInput` puts first, which only programmers know. */
export function plainReason({ code, message }: Problem): string {
  return code === 'invalid' ? message.replace(/^[\w.]+: /, '') : message;
}
