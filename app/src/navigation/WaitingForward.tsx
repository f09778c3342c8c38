import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/common/Sheet';
import { closeMessageDialog } from '@/hooks/actions/messageDialog';

interface WaitingForwardProps {
  children: ReactNode;
}

/** The place of the Forward sheet while its code has not come. */
export function WaitingForward({ children }: WaitingForwardProps): ReactElement {
  const { t } = useTranslation('actions');
  return (
    <Sheet visible tall title={t('do.forward')} onClose={closeMessageDialog}>
      {children}
    </Sheet>
  );
}
