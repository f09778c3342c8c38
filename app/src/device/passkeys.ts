import type { PasskeyMaker } from '@/utils/signInGrant';
import { visitServerPage } from './serverPage';

/** An app can make passkeys only for addresses that were built into it, so the server's own page makes them. */
export const passkeyMaker: PasskeyMaker = {
  supported: true,
  async make({ url }) {
    await visitServerPage(url);
    return 'done';
  },
};
