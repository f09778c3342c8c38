import { routes } from '@bpc/protocol';
import { membersOnly, ownDataOnly, type Row } from '../table';

const ofTask = (which: 'roomTask' | 'privateTask'): Row[] => [
  { route: routes.getTask, input: (world) => ({ params: world[which] }), verdicts: membersOnly },
  { route: routes.markTaskSeen, input: (world) => ({ params: world[which] }), verdicts: ownDataOnly },
  {
    route: routes.updateTask,
    input: (world) => ({ params: world[which], body: { status: 'done' } }),
    verdicts: membersOnly,
  },
  { route: routes.deleteTask, input: (world) => ({ params: world[which] }), verdicts: membersOnly },
];

export const rows: Row[] = [
  ...['assigned', 'created', 'room'].map((view) => ({
    route: routes.listTasks,
    input: () => ({ query: { view } }),
    verdicts: ownDataOnly,
  })),
  { route: routes.summariseTasks, verdicts: ownDataOnly },
  { route: routes.markTasksSeen, input: () => ({ body: { upTo: '2099-01-01T00:00:00.000Z' } }), verdicts: ownDataOnly },
  {
    route: routes.listContactTasks,
    input: ({ contact }) => ({ params: contact }),
    verdicts: { ...ownDataOnly, foreigner: 'refused' },
  },
  {
    route: routes.createTask,
    input: ({ room }) => ({ body: { title: 'Task', conversationId: room.id } }),
    verdicts: membersOnly,
  },
  {
    route: routes.createTask,
    input: ({ message }) => ({ body: { title: 'Task', messageId: message.id } }),
    verdicts: membersOnly,
  },
  ...ofTask('roomTask'),
  ...ofTask('privateTask'),
];
