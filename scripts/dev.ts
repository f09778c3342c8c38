// The server and the web app's bundler behind one address, so that cookies and sign-in work as they do in production.
import { spawn, type SpawnOptions } from 'node:child_process';
import { createServer, type IncomingMessage } from 'node:http';
import { createProxyServer } from 'http-proxy-3';
import { appDir, expoEnvironment, root, tool } from './commands';
import { freePort } from './freePort';

const port = Number(process.env.PORT || 4000);
const [serverPort, bundlerPort] = await Promise.all([freePort(), freePort()]);

/** The app's pages, and the paths that Metro serves code, assets and reloads on. */
const bundlerPaths = /^\/(app\/|(assets|node_modules|protocol|_expo|hot|message|symbolicate|logs|favicon\.ico)\b)/;

function targetOf(request: IncomingMessage): { target: string } {
  const toBundler = bundlerPaths.test(request.url ?? '');
  return { target: toBundler ? `http://localhost:${bundlerPort}` : `http://127.0.0.1:${serverPort}` };
}

/** Keeps a program running for exactly as long as this one. */
function keep(command: string, args: string[], options: SpawnOptions): void {
  const child = spawn(command, args, { stdio: ['ignore', 'inherit', 'inherit'], ...options });
  child.once('exit', (code) => process.exit(code ?? 1));
  process.once('exit', () => child.kill());
}

const proxy = createProxyServer();
const front = createServer((request, response) => {
  proxy.web(request, response, targetOf(request), () => {
    if (!response.headersSent) response.writeHead(503, { refresh: '1' });
    response.end('Starting…');
  });
});
front.on('upgrade', (request, socket, head) => {
  proxy.ws(request, socket, head, targetOf(request), () => socket.destroy());
});

front.listen(port, process.env.HOST || '127.0.0.1', () => {
  keep(tool('tsx'), ['watch', '--clear-screen=false', 'server/src/main.ts', 'start'], {
    cwd: root,
    env: { PUBLIC_URL: `http://localhost:${port}`, ...process.env, HOST: '127.0.0.1', PORT: String(serverPort) },
  });
  keep(tool('expo'), ['start', '--localhost', '--port', String(bundlerPort)], {
    cwd: appDir,
    // Otherwise Expo downloads its desktop debugger.
    env: { ...expoEnvironment, EXPO_UNSTABLE_HEADLESS: '1' },
  });
});
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());
