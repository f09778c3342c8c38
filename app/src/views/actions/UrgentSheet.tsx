import { routes } from '@bpc/protocol';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api/describeFailure';
import { QuoteBlock } from '@/components/chat/QuoteBlock';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { closeMessageDialog } from '@/hooks/actions/messageDialog';
import { useAbsentAddressees } from '@/hooks/actions/useAbsentAddressees';
import { useBreakthrough } from '@/hooks/hours/useBreakthrough';
import { useConversation } from '@/hooks/messaging/useConversation';
import { useShortName } from '@/hooks/people/useShortName';
import { useApi } from '@/hooks/session/useWorkspace';
import { joinNames } from '@/i18n/direction';
import type { ShownMessage } from '@/sync/outbox/entry';

interface UrgentSheetProps {
  message: ShownMessage;
}

/** Says whom a sent message would alert, before it is marked urgent: that cannot be taken back. */
export function UrgentSheet({ message }: UrgentSheetProps): ReactElement {
  const { t } = useTranslation(['hours', 'actions']);
  const api = useApi();
  const shortName = useShortName();
  const absentIds = useAbsentAddressees(message, useConversation(message.conversationId));
  const { reachableIds, left, reasons } = useBreakthrough(absentIds);
  const mark = useMutation({ mutationFn: () => api.call(routes.markUrgent, { params: { id: message.id } }) });
  const reaches = reachableIds.length > 0;
  const outcome = reaches ? [t('note.breaksThrough', { names: joinNames(reachableIds.map(shortName)) })] : [];
  return (
    <Sheet visible title={t('actions:do.urgent')} onClose={closeMessageDialog}>
      <QuoteBlock quote={message} />
      <Text tone="secondary">{[...outcome, ...reasons].join(' ') || t('urgent.nobodyOff')}</Text>
      <Notice kind="error" message={mark.error ? describeFailure(mark.error) : undefined} />
      {reaches && (
        <Button
          label={left ? t('note.markCounted', { count: left }) : t('note.mark')}
          busy={mark.isPending}
          onPress={() => mark.mutate(undefined, { onSuccess: closeMessageDialog })}
        />
      )}
    </Sheet>
  );
}
