import { readFileSync, writeFileSync } from 'node:fs';
import type { TestInfo } from '@playwright/test';
import type { Browsers } from './browsers';

/** Settings under which a Node program reaches nobody, and the list of all that it has tried. */
export function sealOff(info: TestInfo) {
  const CONTACTS_FILE = info.outputPath('contacts.txt');
  writeFileSync(CONTACTS_FILE, '');
  return {
    settings: { CONTACTS_FILE, NODE_OPTIONS: `--import ${new URL('sealedOff.mjs', import.meta.url).href}` },
    attempts: () => readFileSync(CONTACTS_FILE, 'utf8').split('\n').filter(Boolean),
  };
}

function reportIceServers() {
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration?: RTCConfiguration) {
      super(configuration);
      this.addEventListener('icegatheringstatechange', () =>
        console.debug('ICE servers', JSON.stringify(this.getConfiguration().iceServers)),
      );
    }
  };
}

/** From now on, the origins of all requests and WebSockets in new browsers, and the ICE servers of their connections. */
export function recordBrowsers(browsers: Browsers) {
  const [origins, iceServers] = [new Set<string>(), new Set<string>()];
  const note = (url: string) => !url.startsWith('data:') && origins.add(new URL(url).origin);
  browsers.watchers.push(async (context) => {
    context.on('request', (request) => note(request.url()));
    context.on('page', (page) => page.on('websocket', (socket) => note(socket.url())));
    context.on('console', (message) => message.text().startsWith('ICE servers') && iceServers.add(message.text()));
    await context.addInitScript(reportIceServers);
  });
  return { origins, iceServers };
}
