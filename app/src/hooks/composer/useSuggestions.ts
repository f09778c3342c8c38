import { type Conversation, type Person, type Reference, writeReference } from '@bpc/protocol';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { loadEmoji, matchEmoji } from '@/utils/emoji';
import { useReferenceLabel } from '../messaging/useReferenceLabel';
import { useColleagues } from '../session/usePeople';
import { useEngine, useMyId } from '../session/useWorkspace';
import { useLayout } from '../shell/useLayout';
import { beginningWith, type Trigger } from './text/triggers';
import type { Command } from './useCommands';
import { useMemberIds } from './useMemberIds';

export interface Suggestion {
  key: string;
  title: string;
  detail?: string;
  picture?: 'person' | 'room' | { emoji: string };
  /** The piece of body that takes the place of what was typed. */
  piece: string;
  run?: () => void;
}

/** No more than fit above an open keyboard, so the list never scrolls. */
const most = { phone: 5, wide: 8 };

/** What could finish the mention, room link, emoji or command at the caret. */
export function useSuggestions(
  conversation: Conversation | undefined,
  trigger: Trigger | undefined,
  commands: Command[],
): Suggestion[] {
  const { t } = useTranslation('composer');
  const { conversations } = useEngine();
  const people = useColleagues();
  const myId = useMyId();
  const label = useReferenceLabel();
  const limit = most[useLayout().wide ? 'wide' : 'phone'];
  const memberIds = useMemberIds(conversation, trigger?.sign === '@');
  const emoji = useQuery({
    queryKey: ['emoji'],
    queryFn: loadEmoji,
    staleTime: Infinity,
    enabled: trigger?.sign === ':',
  });

  const pointingAt = (reference: Reference): Pick<Suggestion, 'key' | 'piece'> => ({
    key: reference.id ?? reference.kind,
    piece: `${writeReference(reference)} `,
  });

  function mentions(query: string): Suggestion[] {
    const isOutsider = ({ id }: Person): boolean => memberIds?.has(id) === false;
    const rank = (person: Person): number => (isOutsider(person) ? 2 : Number(person.id === myId));
    const found = beginningWith(query, [...people.values()], ({ displayName }) => displayName).sort(
      (a, b) => rank(a) - rank(b),
    );
    const suggest = (person: Person): Suggestion => ({
      ...pointingAt({ kind: 'person_mention', id: person.id }),
      title: person.displayName,
      // The address tells two people of one name apart.
      detail: isOutsider(person) ? `${t('suggestions.outsider')} · ${person.email}` : person.email,
      picture: 'person',
    });
    const title = label({ kind: 'room_mention' });
    const everyone: Suggestion[] = title.startsWith(`@${query.toLowerCase()}`)
      ? [{ ...pointingAt({ kind: 'room_mention' }), title, detail: t('suggestions.everyone'), picture: 'room' }]
      : [];
    const members = found.filter((person) => !isOutsider(person)).slice(0, limit - everyone.length);
    return [...members.map(suggest), ...everyone, ...found.filter(isOutsider).slice(0, limit).map(suggest)];
  }

  const finders: Record<Trigger['sign'], (query: string) => Suggestion[]> = {
    '@': mentions,
    '#'(query) {
      const rooms = [...conversations.store.getState().byId.values()].flatMap(({ id, name, archived }) =>
        name && !archived ? { id, name } : [],
      );
      return beginningWith(query, rooms, ({ name }) => name).map(({ id, name }) => ({
        ...pointingAt({ kind: 'room_link', id }),
        title: name,
        picture: 'room',
      }));
    },
    ':': (query) =>
      matchEmoji(emoji.data ?? [], query).map(({ emoji, shortcodes }) => ({
        key: emoji,
        title: `:${shortcodes.find((code) => code.startsWith(query)) ?? shortcodes[0]}:`,
        picture: { emoji },
        piece: `${emoji} `,
      })),
    '/': (query) =>
      beginningWith(query, commands, ({ name }) => name).map(({ name, title, run }) => ({
        key: name,
        title: `/${name}`,
        detail: title,
        piece: '',
        run,
      })),
  };
  return trigger ? finders[trigger.sign](trigger.query).slice(0, limit) : [];
}
