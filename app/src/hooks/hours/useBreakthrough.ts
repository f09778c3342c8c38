import { routes } from '@bpc/protocol';
import { useQueries } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { keyOf } from '@/api/queryKeys';
import { momentName } from '@/utils/timeChoices';
import { useShortName } from '../people/useShortName';
import { useApi } from '../session/useWorkspace';

interface Breakthrough {
  /** Those whom something urgent would reach, as far as is known. */
  reachableIds: string[];
  /** The fewest uses that I have left with any of them. Undefined until the server has said. */
  left?: number;
  /** Why each of the others cannot be reached. */
  reasons: string[];
}

/** Whether I can still break through to colleagues who are off duty. */
export function useBreakthrough(userIds: string[]): Breakthrough {
  const { t } = useTranslation('hours', { keyPrefix: 'urgent' });
  const api = useApi();
  const shortName = useShortName();
  const answers = useQueries({
    queries: userIds.map((id) => ({
      queryKey: keyOf(routes.getUrgentAllowance, { params: { id } }),
      queryFn: () => api.call(routes.getUrgentAllowance, { params: { id } }),
      staleTime: 0,
    })),
  });
  const people = userIds.map((id, index) => ({ id, ...answers[index]?.data }));
  const counts = people.flatMap(({ left }) => left || []);
  return {
    reachableIds: people.flatMap(({ id, left }) => (left === 0 ? [] : id)),
    left: counts.length > 0 ? Math.min(...counts) : undefined,
    reasons: people.flatMap(({ id, left, renewsAt }) => {
      if (left !== 0) return [];
      const name = shortName(id);
      return renewsAt ? t('usedUp', { name, time: momentName(renewsAt) }) : t('turnedOff', { name });
    }),
  };
}
