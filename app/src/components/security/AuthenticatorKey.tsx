import type { AuthenticatorSetUp } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyRow } from '../people/CopyRow';
import { QrCode } from '../staff/QrCode';

interface AuthenticatorKeyProps {
  setUp: AuthenticatorSetUp;
}

/** A new key for an authenticator app, to scan or copy. */
export function AuthenticatorKey({ setUp: { key, uri } }: AuthenticatorKeyProps): ReactElement {
  const { t } = useTranslation('signIn', { keyPrefix: 'twoStep' });
  return (
    <>
      <QrCode text={uri} label={t('qrCode')} />
      <CopyRow icon="key-outline" value={key.replace(/.{4}(?!$)/g, '$& ')} detail={t('key')} />
    </>
  );
}
