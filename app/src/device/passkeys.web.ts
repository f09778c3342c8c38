import {
  browserSupportsWebAuthn,
  type PublicKeyCredentialCreationOptionsJSON,
  startRegistration,
} from '@simplewebauthn/browser';
import type { PasskeyMaker } from '@/utils/signInGrant';

export const passkeyMaker: PasskeyMaker = {
  supported: browserSupportsWebAuthn(),
  async make({ start, finish }) {
    const optionsJSON = (await start()) as PublicKeyCredentialCreationOptionsJSON;
    const made = await startRegistration({ optionsJSON }).catch((error: Error) => error);
    if (made instanceof Error) return made.name === 'InvalidStateError' ? 'duplicate' : 'declined';
    await finish(made);
    return 'done';
  },
};
