import { routes } from '@bpc/protocol';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { keyOf } from '@/api/queryKeys';
import { useApi } from '@/hooks/session/useWorkspace';
import { confirm } from '@/stores/confirmStore';

/** Requires two-step sign-in of everyone, after asking, or leaves it to each person. */
export function useRequireTwoStep(): (required: boolean) => Promise<void> {
  const { t } = useTranslation('signIn', { keyPrefix: 'policy' });
  const api = useApi();
  const queries = useQueryClient();
  return async (required) => {
    const question = { title: t('requireTitle'), message: t('requireMessage'), confirmLabel: t('requireConfirm') };
    if (required && !(await confirm(question))) return;
    queries.setQueryData(keyOf(routes.getTwoStepPolicy), await api.call(routes.requireTwoStep, { body: { required } }));
    await queries.invalidateQueries({ queryKey: keyOf(routes.getSecurity) });
  };
}
