import type { AuditAction, AuditEntry, Plan, Provider, SubscriptionStatus } from '@bpc/protocol';
import { formatNumber } from '@bpc/protocol/numbers';
import { useTranslation } from 'react-i18next';
import { usePersonName } from '../chat/usePersonName';
import { useCountries } from './useCountries';

/** Puts an entry of the audit log into a plain sentence. */
export function useAuditSentence(): (entry: AuditEntry) => string {
  const { t } = useTranslation(['audit', 'plans', 'account']);
  const nameOf = usePersonName();
  const countries = useCountries();
  const provider = (name: string): string => t(`plans:integrations.providers.${name as Provider}.label`);
  /** For actions whose details are codes or ids. */
  const wordings: Partial<Record<AuditAction, (value: string) => string>> = {
    'organisation.plan': (plan) => t(`account:setUp.plans.${plan as Plan}`),
    'organisation.country': (code) => countries.get(code) ?? code,
    'subscription.changed': (status) => t(`plans:statuses.${status as SubscriptionStatus}`),
    'user.number': formatNumber,
    'mainNumber.changed': formatNumber,
    'spam.added': formatNumber,
    'spam.removed': formatNumber,
    'integration.allowed': provider,
    'integration.forbidden': provider,
  };
  return ({ action, actorId, subjectId, details }) => {
    const word = (value?: string | null): string => (value ? (wordings[action]?.(value) ?? value) : t('nothing'));
    return t(`actions.${action}`, {
      actor: actorId ? nameOf(actorId) : t('operator'),
      subject: nameOf(subjectId),
      name: word(details.name),
      from: word(details.from),
      to: word(details.to),
    });
  };
}
