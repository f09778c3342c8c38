import { type CallRecord, canDial, dialString } from '@bpc/protocol';
import { useColleagues } from '../session/usePeople';

/** Whom returning a call would ring. There is nobody behind a withheld number, a name, or a colleague who has left. */
export function useCallBack({
  remoteUserId,
  remoteKind,
  remoteNumber: number,
  extension,
}: CallRecord): string | undefined {
  const colleagues = useColleagues();
  if (remoteUserId) return colleagues.get(remoteUserId)?.id;
  return canDial(remoteKind) && number ? dialString({ number, extension }) : undefined;
}
