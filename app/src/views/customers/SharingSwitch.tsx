import type { CustomerLink } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useCustomerActions } from '@/hooks/customers/useCustomerActions';
import { useSavedChoice } from '@/hooks/settings/useSavedChoice';

interface SharingSwitchProps {
  link: CustomerLink;
  label: string;
}

/** Whether my calls with a customer show in one room. */
export function SharingSwitch({ link: { id, sharing }, label }: SharingSwitchProps): ReactElement {
  const { t } = useTranslation('customers');
  const { shareCalls } = useCustomerActions();
  const [value, onChange] = useSavedChoice(`sharing/${id}`, sharing === true, (on) => shareCalls(id, on));
  return <SwitchRow icon="call-outline" detail={t('sharing.detail')} {...{ label, value, onChange }} />;
}
