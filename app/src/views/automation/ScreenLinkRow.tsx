import type { Integration, Provider } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingRow } from '@/components/common/SettingRow';
import { useGoTo } from '@/hooks/shell/useGoTo';

interface ScreenLinkRowProps {
  provider: Provider;
  connections: Integration[];
}

/** The row for API tokens or for outgoing webhooks, each of which has a screen. */
export function ScreenLinkRow({ provider, connections: { length: count } }: ScreenLinkRowProps): ReactElement {
  const { t } = useTranslation(['plans', 'automation']);
  const goTo = useGoTo();
  const isTokens = provider === 'api_token';
  return (
    <SettingRow
      chevron
      icon={isTokens ? 'key-outline' : 'paper-plane-outline'}
      label={t(`integrations.providers.${provider}.label`)}
      detail={count > 0 ? t('automation:count', { count }) : t(`integrations.providers.${provider}.detail`)}
      onPress={() => (isTokens ? goTo('ApiTokens') : goTo('Webhooks'))}
    />
  );
}
