import { type AccessClaims, Refusal, type Route, type RouteAnswer, routes, type Tokens } from '@bpc/protocol';
import { jwtDecode } from 'jwt-decode';
import type { Tabs } from '@/utils/tabs';
import { isRefusedAs, Unreachable } from './failure';
import type { Arguments, Transport } from './transport';

/** Where the refresh token lives. In a browser that is a cookie, which the app can neither read nor write. */
export interface TokenVault {
  read(): Promise<string | undefined>;
  write(refreshToken: string | undefined): Promise<void>;
}

/** `revoked` is a deliberate sign-out, which wipes the device. `expired` keeps unsent work for the same person. */
export type SessionEnd = 'expired' | 'revoked';

export interface ApiClientOptions {
  transport: Transport;
  vault: TokenVault;
  tabs: Tabs;
  userId: string;
  onSessionEnd(reason: SessionEnd): void;
}

const renewEarlyMs = 2 * 60_000;

export function claimsOf(accessToken: string): AccessClaims {
  return jwtDecode<AccessClaims>(accessToken);
}

/** One person's requests: it keeps their access token fresh, and reports when the server ends their session. */
export class ApiClient {
  /** This session's device, once there has been a token. */
  deviceId?: string;
  private token?: { value: string; renewAt: number };
  private refreshing?: Promise<string>;
  private closed = false;

  constructor(private readonly options: ApiClientOptions) {}

  get serverUrl(): string {
    return this.options.transport.serverUrl;
  }

  call<R extends Route>(route: R, ...[input]: Arguments<R>): Promise<RouteAnswer<R>> {
    return this.withToken((token) => this.options.transport.send(route, input, token));
  }

  /** Makes a request, and once more after a refresh if the server turns the token down. */
  async withToken<Result>(request: (accessToken: string) => Promise<Result>): Promise<Result> {
    const token = await this.accessToken();
    try {
      return await request(token);
    } catch (error) {
      if (!isRefusedAs(error, 'unauthenticated', 'revoked')) throw error;
      this.discard(token);
      return request(await this.accessToken());
    }
  }

  async accessToken(): Promise<string> {
    if (this.closed) throw new Refusal('unauthenticated', 'You are signed out.');
    if (this.token && Date.now() < this.token.renewAt) return this.token.value;
    this.refreshing ??= this.options.tabs
      .exclusively('refresh', () => this.refresh())
      .finally(() => {
        this.refreshing = undefined;
      });
    return this.refreshing;
  }

  /** Forgets a token that the server turned down, unless a newer one has replaced it already. */
  discard(accessToken: string): void {
    if (this.token?.value === accessToken) this.token = undefined;
  }

  async adopt({ accessToken, refreshToken }: Tokens): Promise<void> {
    if (refreshToken) await this.options.vault.write(refreshToken);
    // Its life, not its expiry date, since the device's clock may be wrong.
    const { iat, exp, dev } = claimsOf(accessToken);
    this.deviceId = dev;
    this.token = { value: accessToken, renewAt: Date.now() + (exp - iat) * 1000 - renewEarlyMs };
  }

  end(reason: SessionEnd): void {
    if (this.closed) return;
    this.close();
    this.options.onSessionEnd(reason);
  }

  close(): void {
    this.closed = true;
  }

  private async refresh(): Promise<string> {
    const { transport, vault, userId } = this.options;
    try {
      const tokens = await transport.send(routes.issueTokens, { body: { refreshToken: await vault.read() } });
      // Another tab may have signed someone else in, and this person's queue must not go out under their name.
      if (this.closed || claimsOf(tokens.accessToken).sub !== userId) {
        throw new Refusal('unauthenticated', 'You are signed out.');
      }
      await this.adopt(tokens);
      return tokens.accessToken;
    } catch (error) {
      if (!isRefusedAs(error, 'unauthenticated', 'revoked')) throw new Unreachable(error);
      this.end(error.code === 'revoked' ? 'revoked' : 'expired');
      throw new Refusal('unauthenticated', error.message);
    }
  }
}
