import { routes } from '@bpc/protocol';
import type { Api } from '../../platform/http/api';
import type { Platform } from '../../platform/platform';
import type { Accounts } from '../accounts';
import type { Away } from '../away';
import type { Contacts } from '../contacts';
import type { Hours } from '../hours';
import type { Messaging } from '../messaging';
import type { Notifications } from '../notifications';
import { Assignments } from './assignments';
import { followDepartures } from './departures';
import { TaskEditing } from './editing';
import { TaskNews } from './news';
import { TaskReading } from './reading';

export interface Tasks {
  reading: TaskReading;
  editing: TaskEditing;
  assignments: Assignments;
  news: TaskNews;
}

interface Needs {
  accounts: Accounts;
  hours: Hours;
  messaging: Messaging;
  contacts: Contacts;
  notifications: Notifications;
  away: Away;
}

export function createTasks(platform: Platform, features: Needs): Tasks {
  const reading = new TaskReading(platform.database, features);
  const news = new TaskNews(platform.realtime, features.messaging);
  const assignments = new Assignments(platform.database, features, news);
  const editing = new TaskEditing(platform, features, { reading, news, assignments });
  followDepartures(platform, features, { editing, news });
  return { reading, editing, assignments, news };
}

export function serveTasks({ reading, editing, assignments }: Tasks, { database }: Platform, api: Api): void {
  api.on(routes.listTasks, ({ caller, query }) => reading.list(caller, query.view, query.after));
  api.on(routes.listContactTasks, ({ caller, params }) => reading.about(caller, params.id));
  api.on(routes.summariseTasks, ({ caller }) => reading.summary(caller.userId));
  api.on(routes.getTask, ({ caller, params }) => reading.get(database, caller, params.id));
  api.on(routes.createTask, ({ caller, body }) => editing.create(caller, body));
  api.on(routes.updateTask, ({ caller, params, body }) => editing.update(caller, params.id, body));
  api.on(routes.deleteTask, ({ caller, params }) => editing.delete(caller, params.id));
  api.on(routes.markTasksSeen, ({ caller, body }) => assignments.see(caller.userId, body));
  api.on(routes.markTaskSeen, ({ caller, params }) => assignments.see(caller.userId, params));
}
