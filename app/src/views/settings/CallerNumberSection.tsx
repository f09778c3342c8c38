import type { Me } from '@bpc/protocol';
import { formatNumber } from '@bpc/protocol/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioChoices } from '@/components/common/RadioChoices';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { useSavedChoice } from '@/hooks/settings/useSavedChoice';
import { useUpdateMe } from '@/hooks/settings/useUpdateMe';

interface CallerNumberSectionProps {
  me: Me;
}

/** Which number outsiders see when I call. With only one there is nothing to choose. */
export function CallerNumberSection({ me: { user, organisation } }: CallerNumberSectionProps): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'profile' });
  const updateMe = useUpdateMe();
  const [value, onChange] = useSavedChoice('callerNumber', user.callerNumber, (callerNumber) =>
    updateMe({ callerNumber }),
  );
  const numbers = [
    ['own', user.businessNumber],
    ['main', organisation.mainNumber],
  ] as const;
  const options = numbers.flatMap(([value, number]) =>
    number ? { value, label: t(`numbers.${value}`), detail: formatNumber(number) } : [],
  );
  const { label, detail } = options[0] ?? { label: t('numbers.none'), detail: t('numbers.noneDetail') };
  return (
    <Section title={t('callerNumber')}>
      {options.length > 1 ? (
        <RadioChoices label={t('callerNumber')} {...{ options, value, onChange }} />
      ) : (
        <SettingRow icon="call-outline" label={label} detail={detail} />
      )}
    </Section>
  );
}
