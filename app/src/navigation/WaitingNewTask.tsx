import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/common/Sheet';
import { closeNewTask } from '@/stores/newTaskStore';

interface WaitingNewTaskProps {
  children: ReactNode;
}

/** The place of "Assign task" while its code has not come. */
export function WaitingNewTask({ children }: WaitingNewTaskProps): ReactElement {
  const { t } = useTranslation('tasks');
  return (
    <Sheet visible tall title={t('assign')} onClose={closeNewTask}>
      {children}
    </Sheet>
  );
}
