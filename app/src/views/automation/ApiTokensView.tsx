import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GuardedSheet } from '@/components/automation/GuardedSheet';
import { NameForm } from '@/components/automation/NameForm';
import { SecretOnce } from '@/components/automation/SecretOnce';
import { Button } from '@/components/common/Button';
import { FormScroll } from '@/components/common/FormScroll';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { Text } from '@/components/common/Text';
import { useApiTokens } from '@/hooks/automation/useApiTokens';
import { usePermits } from '@/hooks/automation/usePermits';
import { usePasswordAgain } from '@/hooks/security/usePasswordAgain';
import { fullTime } from '@/utils/listTime';
import { ConfirmPasswordSheet } from '../security/ConfirmPasswordSheet';
import { Unanswered } from '../shell/Unanswered';

/** My API tokens, and a way to make another. */
export function ApiTokensView(): ReactElement {
  const { t } = useTranslation('automation');
  const permitted = usePermits('api_token');
  const { request, create, revoke } = useApiTokens();
  const [making, setMaking] = useState<{ secret?: string }>();
  const { attempt, asking } = usePasswordAgain();
  const { data } = request;
  const close = (): void => setMaking(undefined);
  if (!data) return <Unanswered request={request} />;
  return (
    <FormScroll>
      <Text tone="secondary">{t('tokens.intro')}</Text>
      <Notice kind="warning" message={permitted ? undefined : t('webhooks.stopped')} />
      <Section title={t('tokens.section')}>
        {data.items.map((token) => (
          <SettingRow
            key={token.id}
            icon="key-outline"
            label={token.name}
            detail={token.lastUsedAt ? t('tokens.used', { time: fullTime(token.lastUsedAt) }) : t('tokens.unused')}
            trailing={
              <Button
                compact
                variant="secondary"
                label={t('tokens.revoke')}
                spokenLabel={t('tokens.revokeNamed', { name: token.name })}
                onPress={() => void revoke(token)}
              />
            }
          />
        ))}
        {permitted && <SettingRow icon="add" label={t('tokens.add')} onPress={() => setMaking({})} />}
      </Section>
      {making && (
        <GuardedSheet title={t('tokens.add')} onClose={close}>
          {making.secret ? (
            <SecretOnce
              label={t('tokens.secret')}
              hint={t('tokens.secretHint')}
              secret={making.secret}
              onDone={close}
            />
          ) : (
            <NameForm
              hint={t('tokens.nameHint')}
              action={t('tokens.save')}
              onSave={(name) => attempt(async (password) => setMaking({ secret: await create(name, password) }))}
            />
          )}
          {asking && <ConfirmPasswordSheet {...asking} />}
        </GuardedSheet>
      )}
    </FormScroll>
  );
}
