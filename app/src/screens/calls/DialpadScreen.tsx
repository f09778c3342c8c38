import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormFoot } from '@/components/common/FormFoot';
import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/common/Page';
import type { ScreenProps } from '@/config/screens';
import { hasKeys } from '@/device/typing';
import { usePermits } from '@/hooks/automation/usePermits';
import { numberOfTelLink } from '@/utils/telLink';
import { DialpadView } from '@/views/callList/DialpadView';
import { ScreenTop } from '@/views/shell/ScreenTop';

/** The dialpad, filled in if the address names a number. */
export function DialpadScreen({ route }: ScreenProps<'Dialpad'>): ReactElement {
  const { t } = useTranslation(['calls', 'automation']);
  const { tel, number: given } = route.params ?? {};
  const takesLinks = usePermits('tel');
  const number = tel && takesLinks ? numberOfTelLink(tel) : given;
  return (
    <Page>
      <ScreenTop title={t('dialpad.title')} />
      {tel && takesLinks === false ? (
        <FormFoot>
          <Notice message={t('automation:tel.stopped')} />
        </FormFoot>
      ) : null}
      <DialpadView key={number} number={number} autoFocus={hasKeys()} />
    </Page>
  );
}
