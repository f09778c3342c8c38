import type { FactorOffer } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../common/Text';
import { AuthenticatorKey } from './AuthenticatorKey';
import { RecoveryCodes } from './RecoveryCodes';

interface FactorOfferStepsProps {
  offer: FactorOffer;
  organisationName: string;
}

/** What someone saves before a link lets them in, where two-step sign-in is required. The code's field follows it. */
export function FactorOfferSteps({ offer, organisationName }: FactorOfferStepsProps): ReactElement {
  const { t } = useTranslation('signIn', { keyPrefix: 'twoStep' });
  return (
    <>
      <Text role="heading" aria-level={2} variant="section" tone="secondary">
        {t('title')}
      </Text>
      <Text>{t('offer', { organisationName })}</Text>
      <AuthenticatorKey setUp={offer} />
      <RecoveryCodes codes={offer.recoveryCodes} />
    </>
  );
}
