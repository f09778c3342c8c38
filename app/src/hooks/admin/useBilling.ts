import type { Organisation, Plan } from '@bpc/protocol';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { type BillingService, LocalBilling } from '@/api/billing';
import { describeFailure } from '@/api/describeFailure';
import { confirm } from '@/stores/confirmStore';
import { notify } from '@/utils/notify';
import { useApi } from '../session/useWorkspace';
import { useApplyOrganisation } from './useApplyOrganisation';
import { useLossWarning } from './useLossWarning';

interface Billing {
  /** Asks first, and says what the change takes away. */
  choose: (plan: Plan) => Promise<void>;
  restore: () => void;
  busy: boolean;
  failure?: string;
}

export function useBilling(organisation: Organisation): Billing {
  const { t } = useTranslation(['plans', 'account']);
  const billing: BillingService = new LocalBilling(useApi());
  const apply = useApplyOrganisation();
  const lossesOf = useLossWarning(organisation);
  const nameOf = (plan: Plan): string => t(`account:setUp.plans.${plan}`);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (plan: Plan | undefined) => (plan ? billing.purchase(plan) : billing.restore()),
    onSuccess(answer, plan) {
      apply(answer);
      notify(t(plan ? 'change.done' : 'restore.done', { name: nameOf(answer.plan) }));
    },
  });
  async function choose(plan: Plan): Promise<void> {
    if (plan === organisation.plan || isPending) return;
    const losses = lossesOf({ plan });
    const agreed = await confirm({
      title: t('change.title', { name: nameOf(plan) }),
      message: [losses, t('change.noMoney')].filter(Boolean).join(' '),
      confirmLabel: t('change.confirm'),
      destructive: Boolean(losses),
    });
    if (agreed) mutate(plan);
  }
  const failure = error ? describeFailure(error) : undefined;
  return { choose, restore: () => mutate(undefined), busy: isPending, failure };
}
