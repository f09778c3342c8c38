import type { TaskGist } from '@bpc/protocol';
import { useTranslation } from 'react-i18next';
import { dueDay } from '@/utils/dueDay';
import { usePersonName } from '../chat/usePersonName';
import { useToday } from '../conversations/useToday';

interface TaskWords {
  assignee: string;
  due?: string;
  overdue: boolean;
  status: string;
}

/** Puts a task's facts in words. One that is done is never overdue. */
export function useTaskWords(): (task: TaskGist) => TaskWords {
  const { t } = useTranslation('tasks');
  const nameOf = usePersonName();
  const today = useToday();
  return ({ assigneeId, dueDate, status }) => {
    const due = dueDate ? dueDay(dueDate, today) : undefined;
    const state = status === 'done' ? 'later' : due?.state;
    return {
      assignee: assigneeId ? nameOf(assigneeId) : t('unassigned'),
      due: due && state && t(`due.${state}`, { day: due.day }),
      overdue: state === 'overdue',
      status: t(`status.${status}`),
    };
  };
}
