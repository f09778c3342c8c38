import type { TwoStepPolicy } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useRequireTwoStep } from '@/hooks/admin/useRequireTwoStep';
import { useColleagues } from '@/hooks/session/usePeople';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { TwoStepSheet } from '../security/TwoStepSheet';

/** Few at first, so that what follows the list stays in reach. */
const firstRows = 3;
const moreRows = 50;

interface TwoStepPolicySectionProps {
  policy: TwoStepPolicy;
}

/** An administrator's switch for everyone's two-step sign-in, and who has only a password so far. */
export function TwoStepPolicySection({ policy }: TwoStepPolicySectionProps): ReactElement {
  const { t } = useTranslation('signIn');
  const setRequired = useRequireTwoStep();
  const goTo = useGoTo();
  const [settingUp, setSettingUp] = useState(false);
  const [shown, setShown] = useState(firstRows);
  const { required, mayRequire } = policy;
  const lackingIds = new Set(policy.lackingIds);
  const lacking = [...useColleagues().values()].filter(({ id }) => lackingIds.has(id));
  const isOpen = required || mayRequire;
  return (
    <Section title={t('twoStep.title')}>
      <SwitchRow
        icon="shield-checkmark-outline"
        label={t('policy.require')}
        detail={t(isOpen ? 'policy.requireDetail' : 'policy.requireLater')}
        disabled={!isOpen}
        value={required}
        onChange={(choice) => void setRequired(choice).catch(notifyFailure)}
      />
      {!mayRequire && (
        <SettingRow chevron icon="shield-outline" label={t('policy.setUpMine')} onPress={() => setSettingUp(true)} />
      )}
      <SettingRow
        icon={lackingIds.size > 0 ? 'alert-circle-outline' : 'checkmark-circle-outline'}
        label={t('policy.lacking', { count: lackingIds.size })}
        detail={required && lackingIds.size > 0 ? t('policy.lackingDetail') : undefined}
      />
      {lacking.slice(0, shown).map(({ id, displayName, email }) => (
        <SettingRow
          key={id}
          brief
          chevron
          leading={<Avatar userId={id} name={displayName} />}
          label={displayName}
          detail={email}
          onPress={() => goTo('Person', { userId: id })}
        />
      ))}
      {lacking.length > shown && (
        <Button compact variant="link" label={t('policy.more')} onPress={() => setShown(shown + moreRows)} />
      )}
      {settingUp && <TwoStepSheet onClose={() => setSettingUp(false)} />}
    </Section>
  );
}
