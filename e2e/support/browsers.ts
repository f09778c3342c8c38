import type { Browser, BrowserContext, BrowserContextOptions } from '@playwright/test';
import { Network } from './network';

/** All that a browser has stored, as text. The app saves a little after it shows, so poll this before a reload. */
export const storedIn = (context: BrowserContext) => async () =>
  JSON.stringify(await context.storageState({ indexedDB: true }));

/** The browsers of one test. Each shares no storage with the others, like a device of its own. */
export class Browsers {
  /** Uncaught errors and Content-Security-Policy violations. Any that remain at the end fail the test. */
  readonly faults: string[] = [];
  /** Each is given every later browser, before it has a page. */
  readonly watchers: ((context: BrowserContext) => Promise<void>)[] = [];
  private readonly contexts: BrowserContext[] = [];

  constructor(private readonly browser: Browser) {}

  async open(options: BrowserContextOptions) {
    const context = await this.browser.newContext(options);
    this.contexts.push(context);
    await this.watch(context);
    const network = await Network.of(context);
    return {
      context,
      page: await context.newPage(),
      goOffline: () => network.goOffline(),
      goOnline: () => network.goOnline(),
    };
  }

  async watch(context: BrowserContext) {
    const prefix = 'Policy violation:';
    context.on('weberror', (fault) => this.faults.push(fault.error().stack ?? fault.error().message));
    context.on('console', (message) => {
      if (message.text().startsWith(prefix)) this.faults.push(message.text());
    });
    await context.addInitScript((label) => {
      addEventListener('securitypolicyviolation', (event) => {
        console.error(label, event.violatedDirective, event.blockedURI, `${event.sourceFile}:${event.lineNumber}`);
      });
    }, prefix);
    for (const watcher of this.watchers) await watcher(context);
  }

  async close() {
    await Promise.all(this.contexts.map((context) => context.close()));
  }
}
