import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/common/Sheet';
import { ConfirmPasswordForm, type ConfirmPasswordFormProps } from './ConfirmPasswordForm';

interface ConfirmPasswordSheetProps extends ConfirmPasswordFormProps {
  title?: string;
  onClose: () => void;
}

/** A sheet that only asks for my password. */
export function ConfirmPasswordSheet({ title, onClose, ...form }: ConfirmPasswordSheetProps): ReactElement {
  const { t } = useTranslation('signIn', { keyPrefix: 'confirm' });
  return (
    <Sheet visible title={title ?? t('title')} onClose={onClose}>
      <ConfirmPasswordForm {...form} />
    </Sheet>
  );
}
