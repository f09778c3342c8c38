import type { AuthenticatorSetUp } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GuardedSheet } from '@/components/automation/GuardedSheet';
import { AuthenticatorForm } from '@/components/security/AuthenticatorForm';
import { RecoveryCodes } from '@/components/security/RecoveryCodes';
import { useTwoStep } from '@/hooks/security/useTwoStep';
import { ConfirmPasswordForm } from './ConfirmPasswordForm';

interface TwoStepSheetProps {
  onClose: () => void;
}

/** Turns two-step sign-in on: my password, then the key and a code from it, then the recovery codes. */
export function TwoStepSheet({ onClose }: TwoStepSheetProps): ReactElement {
  const { t } = useTranslation('signIn', { keyPrefix: 'twoStep' });
  const { start, finish } = useTwoStep();
  const [setUp, setSetUp] = useState<AuthenticatorSetUp>();
  const [codes, setCodes] = useState<string[]>();
  return (
    <GuardedSheet title={t(codes ? 'turnedOn' : 'title')} onClose={onClose}>
      {codes ? (
        <RecoveryCodes codes={codes} onDone={onClose} />
      ) : setUp ? (
        <AuthenticatorForm setUp={setUp} onConfirm={(code) => finish(setUp.ticket, code).then(setCodes)} />
      ) : (
        <ConfirmPasswordForm onConfirm={(password) => start(password).then(setSetUp)} />
      )}
    </GuardedSheet>
  );
}
