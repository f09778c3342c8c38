import { addMinutes } from 'date-fns/addMinutes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { TimeChoices } from '@/components/common/TimeChoices';
import { usePersonName } from '@/hooks/chat/usePersonName';
import type { DutySwitch } from '@/hooks/hours/useDutySwitch';
import { useGoTo } from '@/hooks/shell/useGoTo';

interface DutySheetProps {
  duty: DutySwitch;
  onClose: () => void;
}

/** Pauses work for a while, says what being off means, and leads to my hours. */
export function DutySheet({ duty: { state, coverUserId, pause }, onClose }: DutySheetProps): ReactElement {
  const { t } = useTranslation(['hours', 'shell']);
  const goTo = useGoTo();
  const nameOf = usePersonName();
  const choices = [30, 60, 120].map((minutes) => ({
    label: minutes < 60 ? t('duty.pauseMinutes', { count: minutes }) : t('duty.pauseHours', { count: minutes / 60 }),
    at: (now: Date) => addMinutes(now, minutes),
  }));
  return (
    <Sheet visible title={state} onClose={onClose}>
      <Text variant="small" tone="secondary">
        {coverUserId ? t('duty.covered', { name: nameOf(coverUserId) }) : t('duty.silent')}
      </Text>
      <TimeChoices
        choices={choices}
        onPick={(until) => {
          onClose();
          pause(until);
        }}
      />
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={t('shell:titles.WorkingHours')}
        onPress={() => {
          onClose();
          goTo('WorkingHours');
        }}
      />
    </Sheet>
  );
}
