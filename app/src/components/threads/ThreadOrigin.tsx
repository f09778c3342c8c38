import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimelineScope } from '@/hooks/chat/useTimelineScope';
import { RowButton } from '../actions/RowButton';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface ThreadOriginProps {
  rootId: string;
}

/** In the room, leads from a reply to the thread that it was written in. */
export function ThreadOrigin({ rootId }: ThreadOriginProps): ReactElement {
  const { t } = useTranslation('actions');
  const { openThread } = useTimelineScope();
  return (
    <RowButton onPress={() => openThread(rootId)}>
      <Icon name="chatbubble-outline" size="xs" tone="accent" />
      <Text variant="caption" tone="accent">
        {t('thread.origin')}
      </Text>
    </RowButton>
  );
}
