import type { BrowserContext, WebSocketRoute } from '@playwright/test';

/** One browser's connection. Playwright's own offline mode would leave an open WebSocket working. */
export class Network {
  private readonly sockets: WebSocketRoute[] = [];

  private constructor(private readonly context: BrowserContext) {}

  static async of(context: BrowserContext) {
    const network = new Network(context);
    await context.routeWebSocket(/./, (socket) => {
      network.sockets.push(socket, socket.connectToServer());
    });
    return network;
  }

  async goOffline() {
    await this.context.setOffline(true);
    await Promise.all(this.sockets.splice(0).map((socket) => socket.close()));
  }

  async goOnline() {
    await this.context.setOffline(false);
  }
}
