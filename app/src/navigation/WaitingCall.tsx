import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/common/Sheet';
import { requestCall, useCallStore } from '@/stores/callStore';

interface WaitingCallProps {
  children: ReactNode;
}

/** The place of a call that was asked for before its code had come. */
export function WaitingCall({ children }: WaitingCallProps): ReactElement | null {
  const { t } = useTranslation('liveCall');
  if (!useCallStore(({ request }) => request)) return null;
  return (
    <Sheet visible tall title={t('call')} onClose={() => requestCall(undefined)}>
      {children}
    </Sheet>
  );
}
