import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortcutRow } from '@/components/conversations/ShortcutRow';
import { useToday } from '@/hooks/conversations/useToday';
import { useScheduled } from '@/hooks/scheduled/useScheduled';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { momentName } from '@/utils/timeChoices';

/** Leads to my scheduled messages, while there are any. */
export function ScheduledLink(): ReactElement | null {
  const { t } = useTranslation('inbox', { keyPrefix: 'scheduled' });
  const goTo = useGoTo();
  const today = useToday();
  const items = useScheduled().data?.items ?? [];
  const failures = items.filter(({ failure }) => failure).length;
  if (!items[0]) return null;
  return (
    <ShortcutRow
      icon={failures > 0 ? 'alert-circle-outline' : 'time-outline'}
      label={t('title', { total: items.length })}
      detail={failures > 0 ? t('failed', { count: failures }) : t('next', { when: momentName(items[0].sendAt, today) })}
      onPress={() => goTo('Scheduled')}
    />
  );
}
