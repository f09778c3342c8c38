import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { setApart } from './direction';
import { account } from './en/account';
import { actions } from './en/actions';
import { attaching } from './en/attaching';
import { away } from './en/away';
import { calls } from './en/calls';
import { chat } from './en/chat';
import { common } from './en/common';
import { composer } from './en/composer';
import { conversations } from './en/conversations';
import { customers } from './en/customers';
import { files } from './en/files';
import { hours } from './en/hours';
import { inbox } from './en/inbox';
import { liveCall } from './en/liveCall';
import { meetingRoom } from './en/meetingRoom';
import { lock } from './en/lock';
import { meetings } from './en/meetings';
import { notifications } from './en/notifications';
import { people } from './en/people';
import { plans } from './en/plans';
import { rooms } from './en/rooms';
import { search } from './en/search';
import { settings } from './en/settings';
import { shell } from './en/shell';
import { texts } from './en/texts';
import { tasks } from './en/tasks';
import { threads } from './en/threads';
import type { OnDemandTexts } from './onDemandTexts';

const en = {
  attaching,
  away,
  texts,
  threads,
  tasks,
  common,
  actions,
  composer,
  account,
  shell,
  conversations,
  calls,
  chat,
  customers,
  files,
  hours,
  liveCall,
  meetingRoom,
  lock,
  meetings,
  notifications,
  people,
  plans,
  rooms,
  search,
  settings,
  inbox,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en & OnDemandTexts;
  }
}

/** Call once, before the first render. Components then use `useTranslation(namespace)`, and other code i18next's `t`. */
export function startTranslations(): void {
  void i18next.use(initReactI18next).init({
    lng: 'en',
    resources: { en },
    defaultNS: 'common',
    initAsync: false,
    // React never reads text as markup, so a value needs guarding only against lending the sentence its direction.
    interpolation: { escape: setApart },
  });
}
