import { type Task, taskFieldsSchema } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

/** A choice from a list is empty for none. */
const choice = z.string().transform((id) => id || null);

const formSchema = taskFieldsSchema.extend({ assigneeId: choice, conversationId: choice });

type TaskValues = z.input<typeof formSchema>;
export type TaskForm = UseFormReturn<TaskValues, unknown, z.output<typeof formSchema>>;

type Start = Partial<Pick<Task, keyof TaskValues>>;

export function taskValues({ title = '', dueDate = null, assigneeId, conversationId }: Start): TaskValues {
  return { title, dueDate, assigneeId: assigneeId ?? '', conversationId: conversationId ?? '' };
}

export function useTaskForm(start: Start): TaskForm {
  return useForm({ resolver: zodResolver(formSchema), defaultValues: taskValues(start) });
}
