import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { useResetOrigin } from '@/hooks/security/useResetOrigin';
import { useSecurity } from '@/hooks/security/useSecurity';
import { fullTime } from '@/utils/listTime';

/** Each time that my password was set with a link which someone else made. Nobody can clear the list. */
export function ResetsSection(): ReactElement | null {
  const { t } = useTranslation(['settings', 'signIn']);
  const resets = useSecurity()?.resets;
  const originOf = useResetOrigin();
  if (!resets?.length) return null;
  return (
    <Section title={t('resets.section')}>
      {resets.map((reset) => (
        <SettingRow
          key={reset.usedAt}
          icon="link-outline"
          label={fullTime(reset.usedAt)}
          detail={reset.clearedFactor ? `${originOf(reset)} ${t('signIn:twoStep.cleared')}` : originOf(reset)}
        />
      ))}
    </Section>
  );
}
