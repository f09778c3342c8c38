import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/config/screens';
import { servingOrigin } from '@/device/servingOrigin';
import { useSession } from '@/stores/sessionStore';
import { serverOrigin } from '@/utils/serverAddress';
import { AcceptLinkForm } from '@/views/account/AcceptLinkForm';
import { LinkGate } from '@/views/account/LinkGate';
import { SsoLinkView } from '@/views/account/SsoLinkView';
import { SwitchAccountView } from '@/views/account/SwitchAccountView';

/** An invitation or a password reset. A link that opens the phone app names its server. */
export function InvitationScreen({ route: { params } }: ScreenProps<'Invitation'>): ReactElement {
  const { t } = useTranslation('account');
  const session = useSession();
  const { token } = params;
  const serverUrl = servingOrigin ?? serverOrigin(params.server ?? '') ?? session.serverUrl;
  return (
    <LinkGate serverUrl={serverUrl} token={token} advice={t('link.expiredInvitation')}>
      {(link) => {
        if (link.purpose === 'setup') return false;
        const Entry = link.ssoOnly ? SsoLinkView : AcceptLinkForm;
        const Form = session.phase === 'signedIn' ? SwitchAccountView : Entry;
        return <Form serverUrl={serverUrl} token={token} link={link} />;
      }}
    </LinkGate>
  );
}
