import type { Presence } from '@bpc/protocol';
import { useTranslation } from 'react-i18next';
import { dutyTime } from '@/utils/dutyTime';
import { usePersonName } from '../chat/usePersonName';
import { useToday } from '../conversations/useToday';
import { useShortName } from '../people/useShortName';
import { useMyId } from '../session/useWorkspace';

/** Says until when a colleague is off, in my own time, and who covers for them. */
export function useAbsenceWords(): (absent: Presence) => { state: string; cover?: string } {
  const { t } = useTranslation('hours', { keyPrefix: 'colleague' });
  const shortName = useShortName();
  const nameOf = usePersonName();
  const myId = useMyId();
  const today = useToday();
  return ({ userId, backAt, coverUserId }) => {
    const name = shortName(userId);
    const state = backAt ? t('offUntil', { name, time: dutyTime(backAt, today) }) : t('off', { name });
    if (!coverUserId) return { state };
    return { state, cover: coverUserId === myId ? t('youCover') : t('covering', { name: nameOf(coverUserId) }) };
  };
}
