import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { expectDescribedDelivery } from '../api/conformance';

/** Takes webhooks on loopback. With `status` at 0 it never answers. */
export async function startReceiver() {
  const requests: { headers: Record<string, string>; body: string }[] = [];
  const server = createServer((request, response) => {
    void text(request).then((body) => {
      requests.push({ headers: request.headers as Record<string, string>, body });
      if (receiver.status) response.writeHead(receiver.status).end();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const receiver = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/hook?key=hidden`,
    status: 204,
    requests,
    /** What has come since last asked, each checked by the library and against the API's description. */
    verified: (secret: string) =>
      requests.splice(0).map(({ headers, body }) => {
        const delivery = new Webhook(secret).verify(body, headers) as ReturnType<typeof JSON.parse>;
        expectDescribedDelivery(delivery);
        return delivery;
      }),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  return receiver;
}
