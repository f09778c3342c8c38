import type { AwayItemOf } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryRow } from '@/components/away/SummaryRow';
import { useCallerTitle } from '@/hooks/calls/useCallerTitle';
import { useToday } from '@/hooks/conversations/useToday';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { joinFacts } from '@/i18n/direction';
import { listTime } from '@/utils/listTime';

interface AwayFaxRowProps {
  item: AwayItemOf<'fax'>;
}

/** A fax that I have not opened. */
export function AwayFaxRow({ item: { fax } }: AwayFaxRowProps): ReactElement {
  const { t } = useTranslation(['fax', 'liveCall']);
  const goTo = useGoTo();
  const { title: name, detail } = useCallerTitle()({ ...fax, remoteUserId: null });
  const when = listTime(fax.createdAt, useToday());
  const facts = [when, t('pages', { count: fax.pages }), detail, fax.simulated && t('liveCall:simulated')];
  return (
    <SummaryRow
      icon="print-outline"
      title={t('away', { name })}
      detail={joinFacts(facts)}
      onPress={() => goTo('Fax', { faxId: fax.id })}
    />
  );
}
