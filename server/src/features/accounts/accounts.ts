import type { Authenticate } from '../../platform/caller';
import type { Platform } from '../../platform/platform';
import * as lines from './lines';
import { Onboarding } from './onboarding';
import { Organisations } from './organisations';
import { People } from './people';
import { Sessions } from './sessions';
import { SignIn } from './signIn';

export interface Accounts {
  authenticate: Authenticate;
  organisations: Organisations;
  people: People;
  lines: typeof lines;
  sessions: Sessions;
  signIn: SignIn;
  onboarding: Onboarding;
}

export function createAccounts(platform: Platform): Accounts {
  const organisations = new Organisations(platform);
  const people = new People(platform);
  const sessions = new Sessions(platform, people);
  return {
    authenticate: (accessToken, route) => sessions.authenticate(accessToken, route),
    organisations,
    people,
    lines,
    sessions,
    signIn: new SignIn(platform, sessions),
    onboarding: new Onboarding(platform, organisations, people, sessions),
  };
}
