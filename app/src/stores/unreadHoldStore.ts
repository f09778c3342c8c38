import { workStore } from './workStore';

/** The places in which I have marked a message unread, each with the `seq` before it. They are not read by looking. */
export const useUnreadHolds = workStore<Record<string, number | undefined>>(() => ({}));

export function setUnreadHold(placeKey: string, afterSeq: number | undefined): void {
  useUnreadHolds.setState({ [placeKey]: afterSeq });
}
