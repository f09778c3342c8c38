import { createServer, type IncomingMessage, request } from 'node:http';
import { type AddressInfo, connect, type Socket } from 'node:net';

/** What becomes of a request: a gateway's error, an answer that is lost, or an answer held until a promise. */
export type Mishap = 'bad gateway' | 'lost reply' | Promise<unknown>;

/** One device's way to the server, with the faults of a real one. */
export class Network {
  url = '';
  /** Requests seen, as "METHOD /path?query". */
  readonly requests: string[] = [];
  mishap: (request: string) => Mishap | undefined = () => undefined;
  /** While true, the WebSocket stays open and delivers nothing to the device. */
  deaf = false;
  private up = true;
  private readonly connections = new Set<Socket>();
  private readonly server = createServer();

  /** Changing the port sends new connections to another server, as a load balancer would. */
  constructor(public serverPort: number) {}

  async open() {
    this.server.on('connection', (socket) => {
      if (!this.up) return void socket.destroy();
      this.connections.add(socket.on('close', () => this.connections.delete(socket)));
    });
    this.server.on('upgrade', (incoming: IncomingMessage, socket: Socket) => this.tunnel(incoming, socket));
    this.server.on('request', (incoming, outgoing) => {
      const { method, url: path, headers } = incoming;
      this.requests.push(`${method} ${path}`);
      const mishap = this.mishap(`${method} ${path}`);
      if (mishap === 'bad gateway') return void outgoing.writeHead(502).end('<h1>Bad gateway</h1>');
      const onward = request(
        { host: '127.0.0.1', port: this.serverPort, method, path, headers, agent: false },
        (answer) => {
          if (mishap === 'lost reply') return void answer.resume().on('end', () => outgoing.destroy());
          answer.on('error', () => outgoing.destroy());
          void Promise.resolve(mishap).then(() => answer.pipe(outgoing.writeHead(answer.statusCode!, answer.headers)));
        },
      );
      incoming.pipe(onward).on('error', () => outgoing.destroy());
    });
    await new Promise<void>((resolve) => this.server.listen(0, '127.0.0.1', resolve));
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return this;
  }

  cut() {
    this.up = false;
    for (const socket of this.connections) socket.destroy();
  }

  mend() {
    this.up = true;
    this.deaf = false;
  }

  close() {
    this.cut();
    this.server.close();
  }

  private tunnel({ url, headers }: IncomingMessage, device: Socket) {
    const server = connect(this.serverPort, '127.0.0.1').setNoDelay();
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${String(value)}\r\n`);
    server.write(`GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`);
    device.pipe(server);
    server.on('data', (bytes) => this.deaf || device.write(bytes));
    server.on('error', () => {}).on('close', () => device.end());
    device.on('error', () => {}).on('close', () => server.destroy());
  }
}
