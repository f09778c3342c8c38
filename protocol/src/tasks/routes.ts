import * as z from 'zod';
import { idParams, listOf } from '../fields';
import type { Route } from '../route';
import { newTaskSchema, seenTaskSchema, taskChangesSchema, taskLists, taskSummarySchema } from './models';

export const taskRoutes = {
  listTasks: {
    method: 'GET',
    path: '/tasks',
    summary: 'A page of my tasks: unfinished ones by due date, then those that are done',
    query: z.object({
      view: z.enum(taskLists).default('assigned'),
      after: z
        .string()
        .regex(/^[\da-f]{1,100}$/, 'Give the position of a task.')
        .optional(),
    }),
    response: listOf(seenTaskSchema),
  },
  summariseTasks: {
    method: 'GET',
    path: '/tasks/summary',
    summary: 'How many newly assigned tasks I have not seen',
    response: taskSummarySchema,
  },
  markTasksSeen: {
    method: 'POST',
    path: '/tasks/seen',
    summary: 'Mark as seen the tasks that were assigned to me up to a moment',
    body: z.object({ upTo: z.iso.datetime({ precision: 3 }) }),
  },
  createTask: {
    method: 'POST',
    path: '/tasks',
    summary: 'Make a task, and post its card if it has a conversation',
    feature: 'tasks',
    body: newTaskSchema,
    response: seenTaskSchema,
  },
  getTask: { method: 'GET', path: '/tasks/:id', summary: 'One task', params: idParams, response: seenTaskSchema },
  updateTask: {
    method: 'PATCH',
    path: '/tasks/:id',
    summary: 'Edit a task of mine, or change the status of one that is assigned to me',
    feature: 'tasks',
    params: idParams,
    body: taskChangesSchema,
    response: seenTaskSchema,
  },
  markTaskSeen: { method: 'POST', path: '/tasks/:id/seen', summary: 'Mark one task as seen', params: idParams },
  deleteTask: { method: 'DELETE', path: '/tasks/:id', summary: 'Delete a task of mine', params: idParams },
  listContactTasks: {
    method: 'GET',
    path: '/contacts/:id/tasks',
    summary: 'The unfinished tasks about a contact that I may see',
    params: idParams,
    response: listOf(seenTaskSchema),
  },
} as const satisfies Record<string, Route>;
