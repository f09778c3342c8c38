import type { Integration, Provider } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import type { IconName } from '@/components/common/Icon';
import { SettingRow } from '@/components/common/SettingRow';
import { Text } from '@/components/common/Text';
import { CrmStateIcon } from '@/components/integrations/CrmStateIcon';
import { isCrm } from '@/hooks/integrations/useCrm';
import { useCrmStatus } from '@/hooks/integrations/useCrmStatus';
import { useMe } from '@/hooks/session/useMe';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { makeStyles } from '@/theme';

const icons: Partial<Record<Provider, IconName>> = {
  carddav: 'book-outline',
  espocrm: 'people-outline',
  http: 'globe-outline',
};

interface CrmRowsProps {
  provider: Provider;
  connections: Integration[];
}

/** One kind of CRM, and under it each that is connected. Members can only read them. */
export function CrmRows({ provider, connections }: CrmRowsProps): ReactElement {
  const { t } = useTranslation(['integrations', 'plans']);
  const styles = useStyles();
  const goTo = useGoTo();
  const statusOf = useCrmStatus();
  const isAdmin = useMe()?.user.role === 'admin';
  const name = t(`plans:integrations.providers.${provider}.label`);
  const action = connections.length > 0 ? 'another' : 'connect';
  return (
    <>
      <SettingRow
        icon={icons[provider]}
        label={name}
        detail={t(`plans:integrations.providers.${provider}.detail`)}
        trailing={
          !isAdmin &&
          connections.length === 0 && (
            <Text variant="small" tone="secondary">
              {t('status.none')}
            </Text>
          )
        }
        beside={
          isAdmin && (
            <Button
              compact
              variant="secondary"
              label={t(`${action}.label`)}
              spokenLabel={t(`${action}.spoken`, { name })}
              onPress={() => goTo('ConnectCrm', { provider })}
            />
          )
        }
      />
      {connections.filter(isCrm).map((integration) => {
        const { state, label, facts } = statusOf(integration);
        return (
          <SettingRow
            key={integration.id}
            chevron={isAdmin}
            leading={
              <View style={styles.indented}>
                <CrmStateIcon state={state} />
              </View>
            }
            label={integration.name}
            detail={state === 'working' ? facts : label}
            onPress={isAdmin ? () => goTo('Crm', { integrationId: integration.id }) : undefined}
          />
        );
      })}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({ indented: { marginStart: space.xxl } }));
