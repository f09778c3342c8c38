import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/config/screens';
import { servingOrigin } from '@/device/servingOrigin';
import { LinkGate } from '@/views/account/LinkGate';
import { SetUpForm } from '@/views/account/SetUpForm';
import { DeadEndView } from '@/views/shell/DeadEndView';

/** The first run's one-time link. It is a web address, so only a browser opens it. */
export function SetUpScreen({ route }: ScreenProps<'SetUp'>): ReactElement {
  const { t } = useTranslation('account');
  if (!servingOrigin) return <DeadEndView title={t('setUp.title')} message={t('setUp.browserOnly')} />;
  const link = { serverUrl: servingOrigin, token: route.params.token };
  return (
    <LinkGate {...link} advice={t('link.expiredSetUp')}>
      {({ purpose }) => purpose === 'setup' && <SetUpForm {...link} />}
    </LinkGate>
  );
}
