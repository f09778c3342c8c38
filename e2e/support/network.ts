import type { BrowserContext, WebSocketRoute } from '@playwright/test';

/** One browser's connection. Playwright's own offline mode would leave an open WebSocket working. */
export class Network {
  private offline = false;
  private readonly sockets: WebSocketRoute[] = [];

  private constructor(private readonly context: BrowserContext) {}

  static async of(context: BrowserContext) {
    const network = new Network(context);
    await context.routeWebSocket(/./, async (socket) => {
      if (network.offline) await socket.close();
      else network.sockets.push(socket, socket.connectToServer());
    });
    return network;
  }

  async goOffline() {
    this.offline = true;
    await Promise.all(this.sockets.splice(0).map((socket) => socket.close()));
    await this.context.setOffline(true);
  }

  async goOnline() {
    this.offline = false;
    await this.context.setOffline(false);
  }
}
