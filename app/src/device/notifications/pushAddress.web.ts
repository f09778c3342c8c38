import { pushTargetSchema } from '@bpc/protocol';
import type { PushAddress } from '@/utils/alertDevice';
import { lastingKeys } from '@/utils/storagePlaces';
import { storage } from '../storage';
import { tabs } from '../tabs';
import { workerRegistration } from '../serviceWorker';

const lock = 'push-subscription';
/** Holds the server key of the subscription, which a browser will not swap for another. */
const subscribedWith = lastingKeys.webPush;

async function unsubscribe(): Promise<void> {
  if (!(await storage.get(subscribedWith))) return;
  await (await (await workerRegistration())?.pushManager.getSubscription())?.unsubscribe();
  await storage.remove([subscribedWith]);
}

export const pushAddress: PushAddress = {
  obtain: ({ webPushKey }) =>
    tabs.exclusively(lock, async () => {
      if ((await storage.get(subscribedWith)) !== webPushKey) await unsubscribe();
      const registration = await workerRegistration();
      if (!webPushKey || !registration) return undefined;
      await storage.set(subscribedWith, webPushKey);
      const subscription = await registration.pushManager.subscribe({
        userVisibleOnly: true,
        applicationServerKey: webPushKey,
      });
      return pushTargetSchema.parse({ service: 'web', ...subscription.toJSON() });
    }),
  // A page hears of no change, so it asks again each time it connects.
  onChange: () => () => {},
  release: () => tabs.exclusively(lock, unsubscribe),
};
