import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/common/Page';
import type { ScreenProps } from '@/config/screens';
import { hasKeys } from '@/device/typing';
import { DialpadView } from '@/views/callList/DialpadView';
import { ScreenTop } from '@/views/conversations/ScreenTop';

/** The dialpad, filled in if the address names a number. */
export function DialpadScreen({ route }: ScreenProps<'Dialpad'>): ReactElement {
  const { t } = useTranslation('calls');
  const number = route.params?.number;
  return (
    <Page>
      <ScreenTop title={t('dialpad.title')} />
      <DialpadView key={number} number={number} autoFocus={hasKeys()} />
    </Page>
  );
}
