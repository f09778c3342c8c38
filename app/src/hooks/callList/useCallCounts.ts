import { routes } from '@bpc/protocol';
import { useRequest } from '../session/useRequest';

/** The missed calls that I have not seen, and the voicemail that I have not heard. */
export function useCallCounts(): { missed: number; voicemail: number } {
  const { data } = useRequest(routes.summariseCalls, undefined, { keep: true, staleTime: Infinity });
  return { missed: data?.unseenMissed ?? 0, voicemail: data?.unheardVoicemail ?? 0 };
}
