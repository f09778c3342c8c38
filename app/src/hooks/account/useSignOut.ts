import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { useUnsentCount } from '@/hooks/session/useUnsentCount';
import { confirm } from '@/stores/confirmStore';
import { useDestination } from '@/stores/destinationStore';
import { signOut } from '@/sync/session';

/** Signs out, asking first if that would lose something unsent. Then it opens `destination`, or the sign-in. */
export function useSignOut(): (destination?: string) => void {
  const { t } = useTranslation('account');
  const count = useUnsentCount();
  async function leave(destination?: string): Promise<void> {
    const question = {
      title: t('settings.unsentTitle'),
      message: t('settings.unsent', { count }),
      confirmLabel: t('settings.signOut'),
      destructive: true,
    };
    if (count > 0 && !(await confirm(question))) return;
    useDestination.setState({ path: destination });
    await signOut();
  }
  return (destination) => void leave(destination).catch(notifyFailure);
}
