// The service worker. Each of its jobs has a module.
import { showPushes } from './pushes';
import { followTaps } from './taps';

declare const self: ServiceWorkerGlobalScope;

self.addEventListener('install', () => void self.skipWaiting());
showPushes(self);
followTaps(self);
