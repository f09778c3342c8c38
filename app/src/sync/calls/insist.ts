import { isPassing } from '@/api/failure';
import { backoffMs } from '@/utils/backoff';

/** Repeats a request until the server has taken or refused it, or it no longer matters. */
export async function insist(request: () => Promise<unknown>, matters: () => boolean): Promise<void> {
  for (let failures = 0; failures === 0 || matters(); failures++) {
    try {
      await request();
      return;
    } catch (error) {
      if (!isPassing(error)) return;
      await new Promise((resolve) => setTimeout(resolve, backoffMs(failures)));
    }
  }
}
