import { type DutyTap, routes } from '@bpc/protocol';
import { useMutation } from '@tanstack/react-query';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { dutyTime } from '@/utils/dutyTime';
import { useToday } from '../conversations/useToday';
import { useApi, useEngine } from '../session/useWorkspace';
import { useMyDuty } from './useMyDuty';

export interface DutySwitch {
  onDuty: boolean;
  /** Such as "Off duty until tomorrow 09:00". */
  state: string;
  coverUserId?: string | null;
  /** The one tap that turns things round. */
  turn: { label: string; busy: boolean; onPress: () => void };
  pause: (until: string) => void;
}

/** Whether I am at work, and the ways to change that now. Undefined until it is known. */
export function useDutySwitch(): DutySwitch | undefined {
  const { t } = useTranslation('hours', { keyPrefix: 'duty' });
  const api = useApi();
  const engine = useEngine();
  const duty = useMyDuty();
  const today = useToday();
  const { mutate, isPending } = useMutation({
    mutationFn: (body: DutyTap) => api.call(routes.tapDuty, { body }),
    onSuccess: (changed) => engine.duty.apply(changed),
    onError: notifyFailure,
  });
  if (!duty) return undefined;

  const { onDuty } = duty;
  // For someone with no hours, the next change can be a holiday months away.
  const isDistant = onDuty && duty.changesAt && differenceInCalendarDays(duty.changesAt, today) > 7;
  const changesAt = isDistant ? null : duty.changesAt;
  const isPaused = duty.override?.kind === 'paused' && duty.override.until === changesAt;
  const side = onDuty ? 'on' : 'off';
  return {
    onDuty,
    state: changesAt ? t(isPaused ? 'pausedUntil' : `${side}Until`, { time: dutyTime(changesAt, today) }) : t(side),
    coverUserId: duty.hours.coverUserId,
    turn: {
      label: t(onDuty ? 'end' : isPaused ? 'resume' : 'start'),
      busy: isPending,
      onPress: () => mutate({ action: onDuty ? 'end' : 'start' }),
    },
    pause: (until) => mutate({ action: 'pause', until }),
  };
}
