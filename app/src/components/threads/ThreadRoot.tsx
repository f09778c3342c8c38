import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShownMessage } from '@/sync/outbox/entry';
import { Column } from '../chat/Column';
import { Divider } from '../chat/Divider';
import { MessageRow } from '../chat/MessageRow';

interface ThreadRootProps {
  root: ShownMessage;
}

/** The message that a thread is about, above a count of its replies. */
export function ThreadRoot({ root }: ThreadRootProps): ReactElement {
  const { t } = useTranslation('threads');
  return (
    <>
      <MessageRow message={root} opensDay={!isToday(root.createdAt)} opensUnread={false} opensGroup closesGroup />
      <Column>
        <Divider label={t('replies', { count: root.replies?.count ?? 0 })} />
      </Column>
    </>
  );
}
