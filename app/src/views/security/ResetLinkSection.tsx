import { type Person, routes } from '@bpc/protocol';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { InvitationSheet } from '@/components/account/InvitationSheet';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { useApi, useMyId } from '@/hooks/session/useWorkspace';
import { useSecurity } from '@/hooks/security/useSecurity';

interface ResetLinkSectionProps {
  person: Person;
}

/** An administrator's way to let a colleague choose a new password, while passwords are a way in. */
export function ResetLinkSection({ person: { id, displayName, account } }: ResetLinkSectionProps): ReactElement | null {
  const { t } = useTranslation('settings');
  const api = useApi();
  const myId = useMyId();
  const security = useSecurity();
  const { data, isPending, mutate, reset } = useMutation({
    mutationFn: () => api.call(routes.createResetLink, { params: { id } }),
    onError: notifyFailure,
  });
  if (account !== 'active' || id === myId || security?.ssoOnly) return null;
  return (
    <Section title={t('password.section')}>
      <SettingRow
        chevron
        icon="key-outline"
        label={t('resetLink.make')}
        detail={t('resetLink.detail', { name: displayName })}
        disabled={isPending}
        onPress={() => mutate()}
      />
      {data && (
        <InvitationSheet
          name={displayName}
          invitation={{ ...data, id, inviteUrl: data.resetUrl, mailed: false }}
          onClose={reset}
        />
      )}
    </Section>
  );
}
