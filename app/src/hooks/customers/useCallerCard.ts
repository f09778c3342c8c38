import { type CallerCard, type CallRecord, type ContactMatch, routes } from '@bpc/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '@/i18n/direction';
import { useRequest } from '../session/useRequest';

interface CallerFacts {
  request: UseQueryResult<CallerCard>;
  card?: CallerCard;
  contact?: ContactMatch;
  /** Their title and company. */
  position?: string;
  /** The CRM that knows them, in words. */
  source?: string;
}

/** What is known of the outside party of a call. It fills in after the call is on screen. */
export function useCallerCard(record: CallRecord | undefined): CallerFacts {
  const { t } = useTranslation('customers');
  const enabled = record !== undefined && !record.remoteUserId;
  const request = useRequest(routes.getCallerCard, { params: { id: record?.id ?? '' } }, { enabled, staleTime: 0 });
  const card = enabled ? request.data : undefined;
  const contact = card?.matches.find(({ id }) => id === card.contactId);
  if (!contact) return { request, card };
  const { name, title, company, sourceName } = contact;
  const position = joinFacts([title, company !== name && company]);
  const source = sourceName ? t('caller.from', { source: sourceName }) : t('caller.workContact');
  return { request, card, contact, position, source };
}
