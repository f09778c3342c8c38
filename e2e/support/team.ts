import { randomUUID } from 'node:crypto';
import { routes } from '@bpc/protocol';
import { type APIRequestContext, type BrowserContextOptions, request } from '@playwright/test';
import { type ApiCaller, apiCaller } from './api';
import type { Browsers } from './browsers';
import type { ServerProcess } from './server';

const password = 'a long enough passphrase';

export interface PersonOptions {
  /** The first person of a team is always an administrator. */
  admin?: boolean;
  browser?: BrowserContextOptions;
}

/** One new organisation on a server, made when its first person is asked for. */
export class Team {
  private readonly domain = `${randomUUID().slice(0, 8)}.example.com`;
  private readonly clients: APIRequestContext[] = [];
  private founder?: Promise<{ api: ApiCaller }>;

  constructor(
    private readonly server: ServerProcess,
    private readonly browsers: Browsers,
  ) {}

  /** Someone who has joined, with the app open and signed in, in a browser of their own. */
  async person(name: string, options: PersonOptions = {}) {
    const { cookies, ...account } = await this.colleague(name, options);
    const browser = await this.browsers.open({
      baseURL: this.server.url,
      storageState: { cookies, origins: [] },
      ...options.browser,
    });
    await browser.page.goto('/app/');
    return { ...account, ...browser };
  }

  /** Someone who has joined and acts only through the API, which is much quicker than a browser. */
  colleague(name: string, { admin }: PersonOptions = {}) {
    const email = `${name
      .toLowerCase()
      .replace(/[^a-z0-9]+/g, '.')
      .replace(/^\.|\.$/g, '')}@${this.domain}`;
    const invitation = this.founder
      ? this.founder.then(({ api }) =>
          api(routes.invitePerson, { body: { email, displayName: name, role: admin ? 'admin' : 'member' } }),
        )
      : this.createOrganisation(name, email);
    const joined = invitation.then(async ({ id, inviteUrl }) => ({
      id,
      name,
      email,
      password,
      ...(await this.accept(inviteUrl)),
    }));
    this.founder ??= joined;
    return joined;
  }

  async dispose() {
    await Promise.all(this.clients.map((client) => client.dispose()));
  }

  private async createOrganisation(name: string, email: string) {
    const details = ['--name', 'Northgate Joinery', '--plan', 'premium', '--country', 'US'];
    const { id } = await this.server.cli<{ id: string }>('org', 'create', ...details);
    const founder = ['--org', id, '--email', email, '--name', name, '--admin'];
    return this.server.cli<{ id: string; inviteUrl: string }>('user', 'add', ...founder);
  }

  private async accept(inviteUrl: string) {
    const http = await request.newContext({
      baseURL: this.server.loopbackUrl,
      extraHTTPHeaders: { origin: this.server.url },
      ignoreHTTPSErrors: true,
    });
    this.clients.push(http);
    const token = /[\w-]+$/.exec(inviteUrl)![0];
    const { accessToken } = await apiCaller(http)(routes.acceptLink, {
      body: { token, password, device: { platform: 'web', name: 'Chromium' } },
    });
    const domain = new URL(this.server.url).hostname;
    const cookies = (await http.storageState()).cookies.map((cookie) => ({ ...cookie, domain }));
    return { api: apiCaller(http, accessToken), cookies };
  }
}
