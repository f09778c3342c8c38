import { type BrowserContext, expect, type Page, type Request } from '@playwright/test';

declare global {
  interface Window {
    /** Each socket that the page has opened, and whether the server has said that it is ready. */
    openedSockets?: Map<WebSocket, boolean>;
  }
}

function trackSockets() {
  const sockets = (window.openedSockets = new Map<WebSocket, boolean>());
  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      sockets.set(this, false);
      this.addEventListener('message', ({ data }) => String(data).startsWith('42["ready"') && sockets.set(this, true));
      this.addEventListener('close', () => sockets.delete(this));
    }
  };
}

/** Waits until the app hears the server's events. What it shows before then may come from its cache. */
export async function untilLive(page: Page) {
  await page.waitForFunction(() => [...(window.openedSockets?.values() ?? [])].includes(true));
}

/** One browser's connection. Playwright's own offline mode would leave an open WebSocket working. */
export class Network {
  private readonly loadingScripts = new Set<Request>();

  private constructor(private readonly context: BrowserContext) {
    context.on('request', (request) => request.resourceType() === 'script' && this.loadingScripts.add(request));
    context.on('requestfinished', (request) => this.loadingScripts.delete(request));
    context.on('requestfailed', (request) => this.loadingScripts.delete(request));
    // What a page was loading when it was left never ends.
    context.on('request', (request) => request.isNavigationRequest() && this.loadingScripts.clear());
  }

  static async of(context: BrowserContext) {
    await context.addInitScript(trackSockets);
    return new Network(context);
  }

  /** Lets the app's code arrive first, so that a slow machine has the same screens offline as a quick one. */
  async goOffline() {
    await expect.poll(() => this.loadingScripts.size, 'scripts still loading').toBe(0);
    await this.context.setOffline(true);
    for (const page of this.context.pages()) {
      await page.evaluate(() => window.openedSockets?.forEach((_, socket) => socket.close()));
    }
  }

  async goOnline() {
    await this.context.setOffline(false);
  }
}

/** Keeps a page's matching requests from the server, until the returned function is called. */
export async function holdRequests(page: Page, method: string, url: string | RegExp) {
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route(url, async (route) => {
    if (route.request().method() === method) await held;
    await route.continue();
  });
  return release;
}
