import type { SsoSettings } from '@bpc/protocol';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import { copyText } from '@/device/clipboard';
import { useSsoActions } from '@/hooks/admin/useSsoActions';
import { SsoForm } from './SsoForm';

interface SsoViewProps {
  settings: SsoSettings;
}

/** Single sign-on in the order in which it is set up: register, connect, try, and perhaps require. */
export function SsoView({ settings: { redirectUri, provider } }: SsoViewProps): ReactElement {
  const { t } = useTranslation('signIn', { keyPrefix: 'sso' });
  const { tryOut, setRequired, remove } = useSsoActions();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Section title={t('title')}>
        <Text tone="secondary">{t(provider ? 'introOn' : 'intro')}</Text>
      </Section>
      <Notice kind="error" message={provider?.needsSecret ? t('secretLost') : undefined} />
      <Section title={t('register')}>
        <SettingRow
          label={t('redirect')}
          detail={redirectUri}
          beside={
            <IconButton
              icon="copy-outline"
              size="md"
              label={t('copyRedirect')}
              onPress={() => void copyText(redirectUri)}
            />
          }
        />
      </Section>
      {!provider || editing ? (
        <SsoForm saved={provider ?? undefined} needsSecret={provider?.needsSecret} onDone={() => setEditing(false)} />
      ) : (
        <Section title={t('provider')}>
          <SettingRow
            icon="business-outline"
            label={provider.issuer}
            detail={t(provider.required ? 'locked' : 'client', { clientId: provider.clientId })}
            beside={
              !provider.required && (
                <IconButton icon="create-outline" size="md" label={t('edit')} onPress={() => setEditing(true)} />
              )
            }
          />
          <SettingRow
            chevron
            icon={provider.tried ? 'checkmark-circle-outline' : 'log-in-outline'}
            label={t('try')}
            detail={t(provider.tried ? 'tried' : 'untried')}
            onPress={() => void tryOut(provider.trialUrl).catch(notifyFailure)}
          />
          <SwitchRow
            icon="lock-closed-outline"
            label={t('require')}
            detail={t(provider.tried || provider.required ? 'requireDetail' : 'requireLater')}
            disabled={!provider.tried && !provider.required}
            value={provider.required}
            onChange={(required) => void setRequired(required).catch(notifyFailure)}
          />
          <SettingRow
            danger
            icon="trash-outline"
            label={t('remove')}
            onPress={() => void remove().catch(notifyFailure)}
          />
        </Section>
      )}
    </>
  );
}
