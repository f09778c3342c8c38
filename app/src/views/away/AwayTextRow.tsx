import type { AwayItemOf } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryRow } from '@/components/away/SummaryRow';
import { useCallerTitle } from '@/hooks/calls/useCallerTitle';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { joinFacts } from '@/i18n/direction';

interface AwayTextRowProps {
  item: AwayItemOf<'text'>;
}

/** One sender's unseen texts, by the newest. */
export function AwayTextRow({ item: { thread, count } }: AwayTextRowProps): ReactElement {
  const { t } = useTranslation(['texts', 'liveCall']);
  const goTo = useGoTo();
  const { title: name } = useCallerTitle()(thread);
  const { body, simulated } = thread.last;
  return (
    <SummaryRow
      icon="chatbox-outline"
      title={t('away', { name, count })}
      detail={joinFacts([simulated && t('liveCall:simulated'), body])}
      onPress={() => goTo('TextThread', { with: thread.with })}
    />
  );
}
