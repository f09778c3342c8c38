import { isInFront, onFrontChange } from './activity';
import { workerRegistration } from './serviceWorker';

/** Has the service worker keep the app for offline use, and says when a newer version has taken this one's place. */
export function followUpdates(onReady: (reload: () => void) => void): () => void {
  if (__DEV__ || !('serviceWorker' in navigator)) return () => {};
  const workers = navigator.serviceWorker;
  // The first worker to take over a page brings the version that it is already running.
  let hadWorker = workers.controller !== null;
  let outdated = false;
  const offer = (): void => {
    if (outdated && isInFront()) onReady(() => location.reload());
  };
  const onTakeover = (): void => {
    outdated = hadWorker;
    hadWorker = true;
    offer();
  };
  workers.addEventListener('controllerchange', onTakeover);
  void workerRegistration();
  // A browser looks for a new version only as a page loads, and this page can stay open for weeks.
  const stop = onFrontChange(() => {
    offer();
    if (isInFront())
      workerRegistration()
        .then((registration) => registration?.update())
        .catch(() => {});
  });
  return () => {
    workers.removeEventListener('controllerchange', onTakeover);
    stop();
  };
}
