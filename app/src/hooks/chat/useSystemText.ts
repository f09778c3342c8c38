import type { SystemEvent } from '@bpc/protocol';
import { useTranslation } from 'react-i18next';
import { joinNames } from '@/i18n/direction';
import { useMyId } from '../session/useWorkspace';
import { usePersonName } from './usePersonName';

const maxNames = 4;

/** Words a system line from my point of view. */
export function useSystemText({ type, userIds = [], name = '' }: SystemEvent, actorId: string): string {
  const { t } = useTranslation('chat');
  const nameOf = usePersonName();
  const myId = useMyId();
  const others = userIds.filter((id) => id !== myId).map(nameOf);
  const all = userIds.includes(myId) ? [t('youAsObject'), ...others] : others;
  const names =
    all.length > maxNames ? [...all.slice(0, maxNames - 1), t('others', { count: all.length - maxNames + 1 })] : all;
  const last = names.at(-1) ?? '';
  const people = names.length > 1 ? t('lastTwo', { first: joinNames(names.slice(0, -1)), last }) : last;
  return t(`system.${type}`, { actor: actorId === myId ? t('you') : nameOf(actorId), people, name });
}
