import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/common/Icon';
import { SettingRow } from '@/components/common/SettingRow';
import type { AccountParams } from '@/config/screens';
import { useGoTo } from '@/hooks/shell/useGoTo';

type PlainScreen = {
  [Name in keyof AccountParams]: AccountParams[Name] extends undefined ? Name : never;
}[keyof AccountParams];

interface ScreenLinkProps {
  to: PlainScreen;
  icon: IconName;
  detail?: string;
}

/** A row that opens a screen, under that screen's title. */
export function ScreenLink({ to, ...row }: ScreenLinkProps): ReactElement {
  const { t } = useTranslation('shell');
  const goTo = useGoTo();
  return <SettingRow chevron label={t(`titles.${to}`)} onPress={() => goTo(to)} {...row} />;
}
