import type { Presence } from '@bpc/protocol';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { clock } from '@/utils/listTime';
import { useToday } from '../conversations/useToday';

const dayAndTime = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
});

/** When a status clears, in words. Undefined for one that stays. */
export function useStatusUntil(status: Presence['status'] | undefined): string | undefined {
  const { t } = useTranslation('people');
  const today = useToday();
  if (!status?.expiresAt) return undefined;
  const end = new Date(status.expiresAt);
  return t('status.until', { time: (isSameDay(end, today) ? clock : dayAndTime).format(end) });
}
