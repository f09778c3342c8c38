import type { ReactElement, ReactNode } from 'react';
import { FormScroll } from '@/components/common/FormScroll';
import { Header } from '@/components/common/Header';
import { Page } from '@/components/common/Page';
import { useGoBack } from '@/hooks/shell/useGoBack';
import { OfflineBar } from '../shell/OfflineBar';

interface SettingsPageProps {
  title: string;
  children: ReactNode;
}

/** The frame of a screen that opens from Settings. */
export function SettingsPage({ title, children }: SettingsPageProps): ReactElement {
  return (
    <Page>
      <Header title={title} onBack={useGoBack()} />
      <OfflineBar />
      <FormScroll>{children}</FormScroll>
    </Page>
  );
}
