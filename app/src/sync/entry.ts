import { type RouteAnswer, routes, type RouteInput, type Tokens } from '@bpc/protocol';
import { Transport } from '@/api/transport';
import { handOff } from '@/device/handOff';
import { describeDevice } from '@/device/thisDevice';
import { useDestination } from '@/stores/destinationStore';
import type { Grant } from '@/utils/signInGrant';
import { beginSession, session } from './session';

// The ways into a session: signing in, and the set-up, invitation and reset links.

async function redeem(serverUrl: string, grant: Grant): Promise<void> {
  const body = { ...grant, device: describeDevice() };
  await session.settled();
  await beginSession(serverUrl, await new Transport(serverUrl).send(routes.issueTokens, { body }));
}

export async function signIn(serverUrl: string, email: string): Promise<void> {
  const grant = await handOff.open(async (challenge) => {
    const { url } = await new Transport(serverUrl).send(routes.startSignIn, { body: { email, ...challenge } });
    return url;
  }, useDestination.getState().path);
  if (grant) await redeem(serverUrl, grant);
}

/** For a link that leads to single sign-on, and so must not be opened again afterwards. */
export function signInFromLink(serverUrl: string, email: string): Promise<void> {
  useDestination.setState({ path: undefined });
  return signIn(serverUrl, email);
}

/** Finishes a browser's sign-in. False when this tab did not start it. */
export async function resumeSignIn(serverUrl: string, answer: { code?: string; state?: string }): Promise<boolean> {
  const kept = handOff.resume(answer.state);
  if (!kept || !answer.code) return false;
  useDestination.setState({ path: kept.destination });
  await redeem(serverUrl, { code: answer.code, codeVerifier: kept.codeVerifier });
  return true;
}

export function describeLink(serverUrl: string, token: string): Promise<RouteAnswer<typeof routes.describeLink>> {
  return new Transport(serverUrl).send(routes.describeLink, { body: { token } });
}

async function beginByLink(serverUrl: string, tokens: Tokens): Promise<void> {
  // The link is spent, so it must not be opened again.
  useDestination.setState({ path: undefined });
  await beginSession(serverUrl, tokens);
}

export async function setUp(serverUrl: string, details: RouteInput<typeof routes.setUp>['body']): Promise<void> {
  const body = { ...details, device: describeDevice() };
  await beginByLink(serverUrl, await new Transport(serverUrl).send(routes.setUp, { body }));
}

export async function acceptLink(
  serverUrl: string,
  details: RouteInput<typeof routes.acceptLink>['body'],
): Promise<void> {
  const body = { ...details, device: describeDevice() };
  await beginByLink(serverUrl, await new Transport(serverUrl).send(routes.acceptLink, { body }));
}
