import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/common/Header';
import { Page } from '@/components/common/Page';
import { useParts } from './partsStore';

interface WaitingPageProps {
  children: ReactNode;
}

/** The place of a screen whose code has not come. Once that has failed, it offers the way back. */
export function WaitingPage({ children }: WaitingPageProps): ReactElement {
  const { t } = useTranslation('shell');
  const navigation = useNavigation();
  const { name } = useRoute();
  const failed = useParts((state) => state.failed);
  return (
    <Page>
      {failed && navigation.canGoBack() && (
        <Header title={t(`titles.${name}`, t('titles.Messages'))} onBack={() => navigation.goBack()} />
      )}
      {children}
    </Page>
  );
}
