import type { Conversation } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/chat/Column';
import { Text } from '@/components/common/Text';
import { useConversationTitle } from '@/hooks/messaging/useConversationTitle';
import { makeStyles } from '@/theme';

interface ConversationStartProps {
  conversation: Conversation;
}

/** The line above a conversation's first message, with what a room is for. */
export function ConversationStart({ conversation }: ConversationStartProps): ReactElement {
  const { t } = useTranslation('chat');
  const title = useConversationTitle()(conversation);
  const { kind, memberCount, description } = conversation;
  return (
    <Column style={useStyles().start}>
      <Text variant="small" tone="secondary" centered>
        {t(`start.${kind === 'direct' && memberCount === 1 ? 'self' : kind}`, { title })}
      </Text>
      {description ? (
        <Text variant="caption" tone="faint" centered>
          {description}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = makeStyles(({ space }) => ({ start: { gap: space.xs, paddingTop: space.xl } }));
