import type { CallRecord } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FactRow } from '@/components/customers/FactRow';
import { openOutside } from '@/device/openOutside';
import { useCallerTitle } from '@/hooks/calls/useCallerTitle';
import { usePersonName } from '@/hooks/chat/usePersonName';
import { useToday } from '@/hooks/conversations/useToday';
import { useCallerCard } from '@/hooks/customers/useCallerCard';
import { useLinkedRooms } from '@/hooks/customers/useLinkedRooms';
import { useConversations } from '@/hooks/messaging/useConversations';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { useContactTasks } from '@/hooks/tasks/useContactTasks';
import { minimiseCall } from '@/stores/callStore';
import { makeStyles } from '@/theme';
import { callTime } from '@/utils/callTime';
import { listTime } from '@/utils/listTime';
import { CallerTasks } from '../tasks/CallerTasks';
import { CallerChoice } from './CallerChoice';

interface CallerCardViewProps {
  record: CallRecord;
  /** Keeps to what can be read at a glance, and leads nowhere behind the ringing call. */
  ringing?: boolean;
}

const glanceLines = 2;

/** What happened last time with a caller, and where the team discusses them. Each row is one thing to know. */
export function CallerCardView({ record, ringing }: CallerCardViewProps): ReactElement | null {
  const { t } = useTranslation('customers');
  const styles = useStyles();
  const goTo = useGoTo();
  const nameOf = usePersonName();
  const today = useToday();
  const conversations = useConversations();
  const { request, card, contact } = useCallerCard(record);
  const rooms = useLinkedRooms(card?.links);
  const tasks = useContactTasks(card?.contactId);
  const caller = useCallerTitle()(record);
  if (!card) {
    if (!request.isError || ringing) return null;
    const retry = (): void => void request.refetch();
    return <FactRow icon="refresh" text={t('caller.failed')} detail={t('caller.retry')} onPress={retry} />;
  }

  const { matches, lastContact, earlierNotes } = card;
  const page = matches.find(({ url, name }) => url && name === contact?.name);
  const openRoom = (conversationId: string): void => {
    minimiseCall(true);
    goTo('Conversation', { conversationId });
  };
  const rows = [
    new Set(matches.map(({ name }) => name)).size > 1 && <CallerChoice key="choice" callId={record.id} card={card} />,
    lastContact && (
      <FactRow
        key="last"
        icon="time-outline"
        text={t(`lastContact.${lastContact.channel}.${lastContact.outcome}`)}
        detail={t('lastContact.when', { time: callTime(lastContact.at, today) })}
      />
    ),
    ...earlierNotes.slice(0, ringing ? 1 : undefined).map(({ id, userId, conversationId, text, at }) => {
      const room = conversations.find((other) => other.id === conversationId)?.name;
      const whose = room ? t('note.theirs', { name: nameOf(userId), room }) : t('note.mine');
      const lines = ringing ? glanceLines : undefined;
      return (
        <FactRow
          key={id}
          icon="document-text-outline"
          {...{ text, lines }}
          detail={`${whose} · ${listTime(at, today)}`}
        />
      );
    }),
    ...rooms.map(({ room: { id, name } }) => (
      <FactRow
        key={id}
        icon="people-outline"
        text={name ?? ''}
        detail={t('caller.room')}
        onPress={ringing ? undefined : () => openRoom(id)}
      />
    )),
    page && (
      <FactRow
        key="crm"
        icon="open-outline"
        text={t('caller.openInCrm')}
        detail={page.sourceName ?? undefined}
        onPress={() => openOutside(page.url ?? '')}
      />
    ),
    (!ringing || tasks.length > 0) && (
      <CallerTasks key="tasks" name={caller.title} contactId={card.contactId} {...{ tasks, ringing }} />
    ),
  ].filter(Boolean);
  if (rows.length === 0) return null;
  return (
    <View role="group" aria-label={t('caller.about')} style={styles.card}>
      {rows}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, line }) => ({
  card: {
    padding: space.xs,
    borderRadius: radius.md,
    borderWidth: line.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
