import type { ScheduledMessage } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column } from '@/components/chat/Column';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { TimeChoiceSheet } from '@/components/common/TimeChoiceSheet';
import { MarkupText } from '@/components/markup/MarkupText';
import { useToday } from '@/hooks/conversations/useToday';
import { useConversation } from '@/hooks/messaging/useConversation';
import { useConversationTitle } from '@/hooks/messaging/useConversationTitle';
import { useScheduledActions } from '@/hooks/scheduled/useScheduledActions';
import { makeStyles } from '@/theme';
import { momentName } from '@/utils/timeChoices';
import { ScheduledTextEditor } from './ScheduledTextEditor';

interface ScheduledItemProps {
  item: ScheduledMessage;
}

/** One scheduled message: where and when it goes, and what can be done about it. */
export function ScheduledItem({ item }: ScheduledItemProps): ReactElement {
  const { t } = useTranslation(['composer', 'attaching']);
  const styles = useStyles();
  const today = useToday();
  const conversation = useConversation(item.conversationId);
  const titleOf = useConversationTitle();
  const { update, sendNow, cancel, busy, failure } = useScheduledActions(item.id);
  const [changing, setChanging] = useState<'text' | 'time'>();
  const done = (): void => setChanging(undefined);
  const title = conversation ? titleOf(conversation) : t('scheduled.left');
  const small = { compact: true, variant: 'secondary', disabled: busy } as const;
  return (
    <Column>
      <View role="group" aria-label={title} style={styles.item}>
        <View style={styles.top}>
          <View style={styles.where}>
            <Text variant="strong" numberOfLines={1}>
              {item.threadId ? t('scheduled.inThread', { title }) : title}
            </Text>
            <Text variant="small" tone="secondary">
              {t(item.failure ? 'scheduled.wasDue' : 'scheduled.due', { time: momentName(item.sendAt, today) })}
            </Text>
          </View>
          <IconButton icon="trash-outline" size="md" tone="secondary" label={t('scheduled.cancel')} onPress={cancel} />
        </View>
        {changing === 'text' ? (
          <ScheduledTextEditor
            original={item.body}
            conversation={conversation}
            busy={busy}
            onSave={(body) => update({ body }, done)}
            onClose={done}
          />
        ) : (
          <>
            <MarkupText body={item.body} inverse={false} />
            {item.attachmentIds.length > 0 && (
              <Text variant="small" tone="secondary">
                {t('attaching:files', { count: item.attachmentIds.length })}
              </Text>
            )}
            <View style={styles.actions}>
              <Button {...small} label={t('scheduled.edit')} onPress={() => setChanging('text')} />
              <Button {...small} label={t('scheduled.time')} onPress={() => setChanging('time')} />
              <Button {...small} label={t('scheduled.sendNow')} onPress={sendNow} />
            </View>
          </>
        )}
        <Notice
          kind="error"
          message={failure ?? (item.failure ? t('scheduled.failed', { reason: item.failure }) : undefined)}
        />
      </View>
      <TimeChoiceSheet
        visible={changing === 'time'}
        title={t('scheduled.time')}
        onClose={done}
        onPick={(sendAt) => update({ sendAt })}
      />
    </Column>
  );
}

const useStyles = makeStyles(({ colors, space, line }) => ({
  item: { gap: space.sm, paddingVertical: space.lg, borderBottomWidth: line.thin, borderColor: colors.border },
  top: { flexDirection: 'row', alignItems: 'center' },
  where: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
}));
