import type { Me } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioChoices } from '@/components/common/RadioChoices';
import { Section } from '@/components/common/Section';
import { useSavedChoice } from '@/hooks/settings/useSavedChoice';
import { useUpdateMe } from '@/hooks/settings/useUpdateMe';

interface CallerNumberSectionProps {
  me: Me;
}

/** Which number outsiders see when I call. With only one there is nothing to choose. */
export function CallerNumberSection({ me: { user, organisation } }: CallerNumberSectionProps): ReactElement | null {
  const { t } = useTranslation('settings', { keyPrefix: 'profile' });
  const updateMe = useUpdateMe();
  const [value, onChange] = useSavedChoice('callerNumber', user.callerNumber, (callerNumber) =>
    updateMe({ callerNumber }),
  );
  if (!user.businessNumber || !organisation.mainNumber) return null;
  const options = [
    { value: 'own', label: t('numbers.own'), detail: user.businessNumber },
    { value: 'main', label: t('numbers.main'), detail: organisation.mainNumber },
  ] as const;
  return (
    <Section title={t('callerNumber')}>
      <RadioChoices label={t('callerNumber')} {...{ options, value, onChange }} />
    </Section>
  );
}
