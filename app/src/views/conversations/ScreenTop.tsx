import type { ReactElement } from 'react';
import { Header } from '@/components/common/Header';
import { useGoBack } from '@/hooks/shell/useGoBack';
import { useLayout } from '@/hooks/shell/useLayout';
import { OfflineBar } from '@/views/shell/OfflineBar';

interface ScreenTopProps {
  title: string;
  subtitle?: string;
}

/** The header of a screen that opens from Messages. When wide, the list beside it shows the Offline bar. */
export function ScreenTop(props: ScreenTopProps): ReactElement {
  const { wide } = useLayout();
  return (
    <>
      <Header {...props} onBack={useGoBack()} />
      {!wide && <OfflineBar />}
    </>
  );
}
