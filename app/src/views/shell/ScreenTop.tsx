import type { ReactElement, ReactNode } from 'react';
import { Header } from '@/components/common/Header';
import { useGoBack } from '@/hooks/shell/useGoBack';
import { OfflineBar } from '@/views/shell/OfflineBar';

interface ScreenTopProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** The header of a screen that opens from a tab's list. */
export function ScreenTop(props: ScreenTopProps): ReactElement {
  return (
    <>
      <Header {...props} onBack={useGoBack()} />
      <OfflineBar besideList />
    </>
  );
}
