import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryForm } from '@/components/account/EntryForm';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useMe } from '@/hooks/session/useMe';

/** All that a signed-in person sees while the subscription is cancelled. */
export function NoPlanScreen(): ReactElement {
  const { t } = useTranslation(['plans', 'account']);
  const me = useMe();
  const signOut = useSignOut();
  const intro = t(`noPlan.${me?.user.role ?? 'member'}`, { name: me?.organisation.name ?? '' });
  return (
    <EntryForm title={t('noPlan.title')} intro={intro}>
      <Notice message={t('noPlan.waiting')} />
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('account:settings.signOut')}
        onPress={() => signOut()}
      />
    </EntryForm>
  );
}
