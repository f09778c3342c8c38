// Meetings and tasks.
import { randomUUID } from 'node:crypto';
import { type NewTask, roomNamespace, routes } from '@bpc/protocol';
import { io } from 'socket.io-client';
import type { Contacts } from './phone';
import type { Conversations } from './rooms';
import { type DemoPerson, type Stage, until } from './stage';

/** Its host joins it, and ends it. */
export async function holdMeeting({ server, people }: Stage, rooms: Conversations): Promise<string> {
  const { maya, theo, ines } = people;
  const { id } = await maya.call(routes.createMeeting, {
    body: {
      title: 'Larkspur kick-off',
      durationMin: 30,
      inviteeIds: [theo.id, ines.id],
      conversationId: rooms.larkspur,
    },
  });
  const { ticket } = await maya.call(routes.joinMeeting, { params: { id } });
  const auth = { ticket, session: randomUUID() };
  const socket = io(server.loopbackUrl + roomNamespace, { auth, transports: ['websocket'], forceNew: true });
  try {
    await new Promise((seated, refused) => socket.once('status', seated).once('connect_error', refused));
    socket.emit('end', null);
    await until(
      'a meeting to end',
      async () => (await maya.call(routes.getMeeting, { params: { id } })).state === 'ended',
    );
  } finally {
    socket.close();
  }
  return id;
}

export async function planMeetings({ people, inDays }: Stage): Promise<Record<'upcoming' | 'withGuest', string>> {
  const { maya, theo, ines, kwame, omar } = people;
  const onTheHour = (days: number): string => `${inDays(days).slice(0, 13)}:00:00.000Z`;
  const upcoming = await maya.call(routes.createMeeting, {
    body: {
      title: 'Workshop planning',
      startAt: onTheHour(1),
      durationMin: 30,
      inviteeIds: [theo, ines, kwame, omar].map(({ id }) => id),
    },
  });
  const withGuest = await ines.call(routes.createMeeting, {
    body: {
      title: 'Library shelves: first sketches',
      startAt: onTheHour(3),
      durationMin: 45,
      inviteeIds: [maya.id],
      guestEmails: ['leila.farouk@example.com'],
    },
  });
  return { upcoming: upcoming.id, withGuest: withGuest.id };
}

export type Tasks = Record<'open' | 'inProgress' | 'done' | 'private', string>;

export async function handOutTasks(
  { people, inDays }: Stage,
  rooms: Conversations,
  contacts: Contacts,
): Promise<Tasks> {
  const { maya, theo, kwame } = people;
  const add = async (creator: DemoPerson, assignee: DemoPerson, days: number, task: NewTask): Promise<string> => {
    const body = { ...task, assigneeId: assignee.id, dueDate: inDays(days).slice(0, 10) };
    return (await creator.call(routes.createTask, { body })).id;
  };
  const tasks = {
    done: await add(maya, kwame, 0, { title: 'Measure the side door', conversationId: rooms.larkspur }),
    inProgress: await add(maya, theo, 5, { title: 'Glue up the counter top', conversationId: rooms.workshop }),
    open: await add(theo, maya, 2, { title: 'Order sandpaper and hardwax oil', conversationId: rooms.workshop }),
    private: await add(maya, maya, 3, { title: 'Send Leila a price for the shelves', contactId: contacts.library }),
  };
  await kwame.call(routes.updateTask, { params: { id: tasks.done }, body: { status: 'done' } });
  await theo.call(routes.updateTask, { params: { id: tasks.inProgress }, body: { status: 'in_progress' } });
  return tasks;
}
