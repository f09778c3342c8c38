import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './en/account';
import { actions } from './en/actions';
import { admin } from './en/admin';
import { attaching } from './en/attaching';
import { away } from './en/away';
import { calls } from './en/calls';
import { chat } from './en/chat';
import { common } from './en/common';
import { composer } from './en/composer';
import { contacts } from './en/contacts';
import { conversations } from './en/conversations';
import { customers } from './en/customers';
import { fax } from './en/fax';
import { files } from './en/files';
import { hours } from './en/hours';
import { inbox } from './en/inbox';
import { lines } from './en/lines';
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
  admin,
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
  contacts,
  conversations,
  calls,
  chat,
  customers,
  fax,
  files,
  hours,
  lines,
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
    // React never reads text as markup.
    interpolation: { escapeValue: false },
  });
}
