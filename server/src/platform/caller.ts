import type { Feature, Role, Route } from '@bpc/protocol';

/** Who is behind a request or a socket. */
export interface Caller {
  userId: string;
  orgId: string;
  deviceId: string;
  role: Role;
  /** As of the request, or of a socket's last token. Socket events and jobs ask `organisations.entitlements`. */
  features: Feature[];
  /** Null for an API token. */
  tokenExpiresAt: Date | null;
}

/** Checks an access token, that its session still stands and that the plan is active, or throws a refusal. */
export type Authenticate = (
  accessToken: string | undefined,
  route?: Pick<Route, 'withoutPlan' | 'access' | 'inPerson'>,
) => Promise<Caller>;
