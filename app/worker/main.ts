// The service worker. Each of its jobs has a module.
import { type Build, serveOffline } from './offline';
import { showPushes } from './pushes';
import { followTaps } from './taps';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const APP_BUILD: Build;

serveOffline(self, APP_BUILD);
showPushes(self);
followTaps(self);
