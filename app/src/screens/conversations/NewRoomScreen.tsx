import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/common/Page';
import { ScreenTop } from '@/views/shell/ScreenTop';
import { NewRoomView } from '@/views/rooms/NewRoomView';

export function NewRoomScreen(): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <Page>
      <ScreenTop title={t('titles.NewRoom')} />
      <NewRoomView />
    </Page>
  );
}
