import { useTranslation } from 'react-i18next';
import { useLocalTime } from '../people/useLocalTime';
import { usePeople } from '../session/usePeople';
import { usePresence } from './usePresence';
import { usePresenceLine } from './usePresenceLine';

/** The presence of the person that a chat is with. Off duty, it also says what time it is for them. */
export function usePartnerLine(userId: string | undefined): string | undefined {
  const { t } = useTranslation('hours');
  const presence = usePresenceLine(userId);
  const isOff = usePresence(userId)?.onDuty === false;
  const timeZone = usePeople().get(userId ?? '')?.timeZone ?? null;
  const time = useLocalTime(isOff ? timeZone : null, { withDay: false });
  return time && presence ? t('colleague.localTime', { presence, time }) : presence;
}
