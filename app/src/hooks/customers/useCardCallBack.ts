import { type CallCard, routes } from '@bpc/protocol';
import { useTranslation } from 'react-i18next';
import { notify } from '@/utils/notify';
import { usePlaceCall } from '../calls/usePlaceCall';
import { useApi } from '../session/useWorkspace';

/** Returns the call of a card. The room hears of it only once the call has really been placed. */
export function useCardCallBack(messageId: string, { number, name }: CallCard): () => void {
  const { t } = useTranslation('customers');
  const api = useApi();
  const placeCall = usePlaceCall();
  const report = (callId: string): void =>
    void api
      .call(routes.reportCallBack, { params: { id: messageId }, body: { callId } })
      .catch(() => notify(t('card.notShown'), 'error'));
  return () => placeCall(number, name, report);
}
