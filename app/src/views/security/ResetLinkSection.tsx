import { type Person, routes } from '@bpc/protocol';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { InvitationSheet } from '@/components/staff/InvitationSheet';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { useApi, useMyId } from '@/hooks/session/useWorkspace';
import { useSecurity } from '@/hooks/security/useSecurity';

interface ResetLinkSectionProps {
  person: Person;
}

/** An administrator's way to let a colleague choose a new password, while passwords are a way in. */
export function ResetLinkSection({ person: { id, displayName, account } }: ResetLinkSectionProps): ReactElement | null {
  const { t } = useTranslation(['settings', 'signIn']);
  const api = useApi();
  const myId = useMyId();
  const security = useSecurity();
  const { data, isPending, mutate, reset } = useMutation({
    mutationFn: (clearFactor: boolean) => api.call(routes.createResetLink, { params: { id }, body: { clearFactor } }),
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
        onPress={() => mutate(false)}
      />
      <SettingRow
        chevron
        icon="shield-outline"
        label={t('signIn:twoStep.clear')}
        detail={t('signIn:twoStep.clearDetail', { name: displayName })}
        disabled={isPending}
        onPress={() => mutate(true)}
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
