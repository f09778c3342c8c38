import { randomUUID } from 'node:crypto';
import { type Attachment, routes, type Tokens } from '@bpc/protocol';
import { type APIRequestContext, type BrowserContextOptions, type Cookie, type Page, request } from '@playwright/test';
import { type ApiCaller, apiCaller } from './api';
import type { Browsers } from './browsers';
import { inviteFounder } from './founders';
import type { ServerProcess } from '../../scripts/serverProcess';

const password = 'a long enough passphrase';
const device = { platform: 'web', name: 'Chromium' } as const;

interface Account {
  id: string;
  name: string;
  email: string;
  password: string;
}

interface Session {
  api: ApiCaller;
  cookies: Cookie[];
}

/**
 * Stores what the app keeps beside the cookie when someone signs in. Playwright's own `storageState` does not wait
 * for IndexedDB to commit, so on a busy machine it can lose the record.
 */
async function storeSession(page: Page, session: { serverUrl: string; userId: string }) {
  await page.route('**/*', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(session.serverUrl);
  await page.evaluate(async (record) => {
    const opening = indexedDB.open('business-phone-chat');
    opening.onupgradeneeded = () => opening.result.createObjectStore('values').put(record, 'session');
    await new Promise((onsuccess, onerror) => Object.assign(opening, { onsuccess, onerror }));
    opening.result.close();
  }, session);
  await page.unrouteAll();
}

interface PersonOptions {
  /** The first person of a team is always an administrator. */
  admin?: boolean;
  /** Without this the person has alerts off, so that no toast lies over what a test looks for. */
  alerts?: boolean;
  /** Leaves the page blank, which saves a start of the app in a test that begins with `page.goto`. */
  blank?: boolean;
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
    const member = await this.colleague(name, options);
    if (!options.alerts) await member.api(routes.updateMe, { body: { preferences: { alertFor: 'nothing' } } });
    return this.openApp(member, options);
  }

  /** The same person, signed in a second time in another browser. */
  async anotherDevice({ id, name, email }: Account, options: Pick<PersonOptions, 'blank' | 'browser'> = {}) {
    const session = await this.signIn(async (http) => {
      const { url } = await apiCaller(http)(routes.startSignIn, { body: { email } });
      const { pathname, search } = new URL(url);
      const answer = await http.post(pathname + search, { form: { password }, maxRedirects: 0 });
      const code = new URL(answer.headers().location!, url).searchParams.get('code')!;
      return apiCaller(http)(routes.issueTokens, { body: { code, device } });
    });
    return this.openApp({ id, name, email, password, ...session }, options);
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
      : inviteFounder(this.server, name, email);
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

  private accept(inviteUrl: string) {
    const token = inviteUrl.split('/').at(-1)!;
    return this.signIn((http) => apiCaller(http)(routes.acceptLink, { body: { token, password, device } }));
  }

  private async signIn(getTokens: (http: APIRequestContext) => Promise<Tokens>) {
    const http = await request.newContext({ baseURL: this.server.loopbackUrl, ignoreHTTPSErrors: true });
    this.clients.push(http);
    const { accessToken } = await getTokens(http);
    const domain = new URL(this.server.url).hostname;
    const cookies = (await http.storageState()).cookies.map((cookie) => ({ ...cookie, domain }));
    const upload = async (name: string, buffer: Buffer): Promise<Attachment> => {
      const response = await http.post(routes.uploadAttachment.path, {
        params: { name },
        multipart: { file: { name, buffer, mimeType: 'application/octet-stream' } },
        headers: { authorization: `Bearer ${accessToken}` },
        failOnStatusCode: true,
      });
      return response.json();
    };
    return { api: apiCaller(http, accessToken), upload, cookies };
  }

  private async openApp({ cookies, ...account }: Account & Session, options: PersonOptions) {
    const browser = await this.browsers.open({
      baseURL: this.server.url,
      storageState: { cookies, origins: [] },
      ...options.browser,
    });
    await storeSession(browser.page, { serverUrl: this.server.url, userId: account.id });
    if (!options.blank) await browser.page.goto('/app/');
    return { ...account, ...browser };
  }
}
