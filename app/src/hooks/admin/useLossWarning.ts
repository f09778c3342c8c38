import { entitlementsOf, type Organisation } from '@bpc/protocol';
import { useTranslation } from 'react-i18next';

type Terms = Pick<Organisation, 'plan' | 'country'>;

/** Says what a change of plan or country would take away, if anything. */
export function useLossWarning(current: Terms): (change: Partial<Terms>) => string | undefined {
  const { t } = useTranslation('plans');
  return (change) => {
    const [before, after] = [entitlementsOf(current), entitlementsOf({ ...current, ...change })];
    const count = after.limits.meetingParticipants;
    const losses = [
      ...before.features.filter((name) => !after.features.includes(name)).map((name) => t(`features.${name}`)),
      ...(count < before.limits.meetingParticipants ? [t('change.meetings', { count })] : []),
    ];
    if (losses.length === 0) return undefined;
    return [t('change.loses'), ...losses.map((name) => t('change.item', { name })), '', t('change.kept')].join('\n');
  };
}
