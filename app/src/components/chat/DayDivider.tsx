import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/hooks/conversations/useToday';
import { Divider } from './Divider';

interface DayDividerProps {
  at: string;
}

/** Names the day on which the messages below it were sent. */
export function DayDivider({ at }: DayDividerProps): ReactElement {
  const { t } = useTranslation('chat');
  const today = useToday();
  const day = new Date(at);
  const age = differenceInCalendarDays(today, day);
  if (age === 0 || age === 1) return <Divider label={t(age === 0 ? 'today' : 'yesterday')} />;
  const year = isSameYear(today, day) ? undefined : 'numeric';
  const date = age > 0 && age < 7 ? {} : ({ day: 'numeric', month: 'long', year } as const);
  return <Divider label={day.toLocaleDateString(undefined, { weekday: 'long', ...date })} />;
}
