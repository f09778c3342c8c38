import { type CallRecord, isLiveCall } from '@bpc/protocol';
import { useTranslation } from 'react-i18next';
import { usePersonName } from '../chat/usePersonName';

/** What someone's being off duty did to a call, as its caller, the cover or the person covered should read it. */
export function useCoverLine(record: CallRecord | undefined): string | undefined {
  const { t } = useTranslation('hours', { keyPrefix: 'call' });
  const nameOf = usePersonName();
  if (!record) return undefined;
  const { via, cover, through, reason, direction, remoteUserId } = record;
  if (via?.how === 'cover') return t('coveringFor', { name: nameOf(via.userId) });
  if (through) return t(`through.${through}`);
  if (!cover) return reason === 'off_duty' ? t(`uncovered.${direction}`) : undefined;
  // While it lasts, the caller's screen is headed by the cover's name.
  if (isLiveCall(record) && remoteUserId) return t('coveringFor', { name: nameOf(remoteUserId) });
  const name = nameOf(cover.userId);
  return t(direction === 'outbound' ? 'coveredBy' : cover.answered ? 'answeredBy' : 'offeredTo', { name });
}
