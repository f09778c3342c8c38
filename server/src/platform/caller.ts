import type { Role } from '@bpc/protocol';

/** Who is behind a request or a socket. */
export interface Caller {
  userId: string;
  orgId: string;
  deviceId: string;
  role: Role;
  tokenExpiresAt: Date;
}

/** Checks an access token and that its session still stands, or throws a refusal. */
export type Authenticate = (accessToken: string | undefined) => Promise<Caller>;
