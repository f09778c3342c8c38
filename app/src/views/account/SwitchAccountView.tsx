import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryForm } from '@/components/account/EntryForm';
import { Button } from '@/components/common/Button';
import { LoadingState } from '@/components/common/LoadingState';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useMe } from '@/hooks/session/useMe';
import { useGoToStart } from '@/hooks/shell/useGoToStart';
import { useSession } from '@/stores/sessionStore';
import { AcceptLinkForm, type AcceptLinkFormProps } from './AcceptLinkForm';

/** A link opened while signed in. Someone else's link needs a sign-out first. */
export function SwitchAccountView(props: AcceptLinkFormProps): ReactElement {
  const { serverUrl, token, link } = props;
  const { t } = useTranslation('account');
  const email = useMe()?.user.email;
  const sameServer = useSession((session) => session.serverUrl === serverUrl);
  const signOut = useSignOut();
  const goToStart = useGoToStart();
  if (!email) return <LoadingState />;
  if (sameServer && email === link.email) return <AcceptLinkForm {...props} />;
  const here = `/app/invite/${encodeURIComponent(token)}?server=${encodeURIComponent(serverUrl)}`;
  return (
    <EntryForm title={t('link.otherTitle')} intro={t('link.otherIntro', { invited: link.email, current: email })}>
      <Button label={t('link.stay')} onPress={goToStart} />
      <Button variant="secondary" label={t('link.signOutAndContinue')} onPress={() => signOut(here)} />
    </EntryForm>
  );
}
