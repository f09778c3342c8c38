import { clearLeftovers } from '@/device/leftovers';
import { notifier } from '@/device/notifications/notifier';
import { pushAddress } from '@/device/notifications/pushAddress';
import { resetWorkStores } from '@/stores/workStore';
import { forgetLockChoice } from '@/stores/lockStore';
import { withdrawNotices } from '@/utils/notify';

/** However a session ends, what it put in memory, in caches and among the notifications goes with it. */
export async function clearTraces(wipe: boolean): Promise<void> {
  resetWorkStores();
  withdrawNotices();
  if (wipe) forgetLockChoice();
  // These wait for a service worker or a push gateway, which may never answer.
  void Promise.allSettled([notifier.clear(), pushAddress.release()]);
  await clearLeftovers();
}
