import type { RoomCustomer } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '@/components/calls/CallButton';
import { IconButton } from '@/components/common/IconButton';
import { SettingRow } from '@/components/common/SettingRow';
import { Sheet } from '@/components/common/Sheet';
import { usePlaceCall } from '@/hooks/calls/usePlaceCall';
import { joinFacts } from '@/i18n/direction';

interface CustomerCallButtonProps {
  customers: RoomCustomer[];
}

/** Calls a room's customer, asking which number if there are several. */
export function CustomerCallButton({ customers }: CustomerCallButtonProps): ReactElement | null {
  const { t } = useTranslation('customers');
  const placeCall = usePlaceCall();
  const [open, setOpen] = useState(false);
  const lines = [
    ...new Map(customers.flatMap(({ numbers }) => numbers).map((line) => [line.name + line.number, line])),
  ];
  const [[, first] = []] = lines;
  if (!first) return null;
  if (lines.length === 1) return <CallButton to={first.number} name={first.name} />;
  return (
    <>
      <IconButton icon="call-outline" label={t('room.call')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('room.call')} onClose={() => setOpen(false)}>
        {lines.map(([key, { name, number, shown, label }]) => (
          <SettingRow
            key={key}
            icon="call-outline"
            label={name}
            detail={joinFacts([label, shown])}
            onPress={() => {
              setOpen(false);
              placeCall(number, name);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
