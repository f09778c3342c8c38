import type { NewCredential } from '@bpc/protocol';

/** What `/auth/start` needs to tie a sign-in to this device. */
export interface Challenge {
  redirectUri: string;
  codeChallenge?: string;
  state: string;
}

/** What `/auth/token` trades for tokens. */
export interface Grant {
  code: string;
  codeVerifier?: string;
}

export interface HandOff {
  /** Shows the sign-in page. Gives nothing if the person backs out, or if the app itself is left for that page. */
  open(addressFor: (challenge: Challenge) => Promise<string>, destination?: string): Promise<Grant | undefined>;
  /** After coming back from that page: what was kept for this `state`. It answers once. */
  resume(state: string | undefined): { codeVerifier: string; destination?: string } | undefined;
}

/** The server's side of making a passkey: either its page, or its two steps. */
interface PasskeyErrand {
  url: string;
  start: () => Promise<unknown>;
  finish: (credential: NewCredential) => Promise<void>;
}

export interface PasskeyMaker {
  supported: boolean;
  make(errand: PasskeyErrand): Promise<'done' | 'duplicate' | 'declined'>;
}
