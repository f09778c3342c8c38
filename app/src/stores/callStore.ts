import type { CallRecord, Presence } from '@bpc/protocol';
import { workStore } from './workStore';

export interface OutgoingCall {
  to: string;
  shownName?: string;
  /** Rings a colleague although they are off duty. */
  anyway?: boolean;
  onPlaced?: (callId: string) => void;
}

/** What the rest of the app asks of the call engine, whose code may still be on its way. */
export type CallRequest = OutgoingCall | { acceptId: string };

/** Why there is no microphone to be had. */
export type MicrophoneProblem = 'denied' | 'insecure' | 'unavailable';

/** `stalled` is sound that has taken too long to connect. */
export type SoundState = 'connecting' | 'connected' | 'stalled';

/** The call that this app or tab carries. */
export interface OwnCall {
  id: string;
  /** Whom to show until the server has said who it is. */
  shownName?: string;
  record?: CallRecord;
  /** True once the server has given the call to this seat. */
  seated: boolean;
  /** By this device's clock. */
  answeredAt?: number;
  muted: boolean;
  speaker: boolean;
  sound: SoundState;
}

/** A voicemail that I may leave, or am leaving. */
export interface VoicemailDraft {
  record: CallRecord;
  phase: 'offered' | 'connecting' | 'stalled' | 'recording' | 'sending';
  startedAt?: number;
}

interface CallScreenState {
  request?: CallRequest;
  /** A call that waits for my word, since the colleague is off duty. */
  offDuty?: { callee: Presence; request: OutgoingCall };
  call?: OwnCall;
  /** True while the call is behind its bar. */
  minimised?: boolean;
  /** The call that I last hung up, which is over for me whether or not the server has heard. */
  hungUp?: CallRecord;
  voicemail?: VoicemailDraft;
  microphoneProblem?: MicrophoneProblem;
}

export const useCallStore = workStore<CallScreenState>(() => ({}));

export function requestCall(request: CallRequest | undefined): void {
  useCallStore.setState({ request });
}

export function minimiseCall(minimised: boolean): void {
  useCallStore.setState({ minimised });
}
