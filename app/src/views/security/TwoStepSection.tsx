import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { useSecurity } from '@/hooks/security/useSecurity';
import { useTwoStep } from '@/hooks/security/useTwoStep';
import { ConfirmPasswordSheet } from './ConfirmPasswordSheet';
import { TwoStepSheet } from './TwoStepSheet';

/** The code that is asked for after my password. It is absent where no password signs me in. */
export function TwoStepSection(): ReactElement | null {
  const { t } = useTranslation('signIn', { keyPrefix: 'twoStep' });
  const { hasPassword, ssoOnly, secondFactor, secondFactorRequired } = useSecurity() ?? {};
  const { turnOff } = useTwoStep();
  const [turning, setTurning] = useState<'on' | 'off'>();
  const close = (): void => setTurning(undefined);
  if (!hasPassword || ssoOnly) return null;
  return (
    <Section title={t('title')}>
      {secondFactor?.keyLost && <SettingRow danger icon="warning-outline" label={t('lost')} detail={t('lostDetail')} />}
      {secondFactor && !secondFactor.keyLost && (
        <SettingRow
          icon="shield-checkmark-outline"
          label={t('on')}
          detail={t('codesLeft', { count: secondFactor.recoveryCodesLeft })}
        />
      )}
      <SettingRow
        chevron
        icon={secondFactor ? 'refresh-outline' : 'shield-outline'}
        label={t(secondFactor ? 'again' : 'setUp')}
        detail={t(secondFactor ? 'againDetail' : 'setUpDetail')}
        onPress={() => setTurning('on')}
      />
      {secondFactorRequired && <SettingRow icon="business-outline" label={t('required')} />}
      {secondFactor && !secondFactorRequired && (
        <SettingRow danger icon="close-circle-outline" label={t('turnOff')} onPress={() => setTurning('off')} />
      )}
      {turning === 'on' && <TwoStepSheet onClose={close} />}
      {turning === 'off' && (
        <ConfirmPasswordSheet
          title={t('turnOffTitle')}
          hint={t('turnOffHint')}
          action={t('turnOff')}
          onConfirm={(password) => turnOff(password).then(close)}
          onClose={close}
        />
      )}
    </Section>
  );
}
