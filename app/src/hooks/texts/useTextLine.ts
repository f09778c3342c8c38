import { routes, type TextLine, unknownCaller } from '@bpc/protocol';
import { parseSender } from '@bpc/protocol/numbers';
import { useRequest } from '../session/useRequest';
import { useTextThreads } from './useTextPages';

/** How things stand with a party. Until the server has said, the list or the number itself stands in. */
export function useTextLine(party: string): TextLine {
  const { data } = useRequest(routes.getTextLine, { query: { with: party } }, { keep: true, staleTime: Infinity });
  const thread = useTextThreads().data?.find((each) => each.with === party);
  if (data) return data;
  const remote = {
    remoteKind: parseSender(party).kind,
    remoteNumber: party,
    remoteUserId: null,
    // Not yet looked up, which is not the same as unknown.
    caller: { ...unknownCaller, label: 'none' as const },
  };
  const simulated = thread?.last.simulated ?? false;
  return { with: party, ...remote, ...thread, fromNumber: null, optedOut: false, simulated };
}
