import type { Authenticate } from '../../platform/caller';
import type { Platform } from '../../platform/platform';
import { Devices } from './devices';
import * as lines from './lines';
import { Onboarding } from './onboarding';
import { Organisations } from './organisations';
import { People } from './people';
import { Photos } from './photos';
import { Profiles } from './profiles';
import { Resets } from './resets';
import { Sessions } from './sessions';
import { SignIn } from './signIn';

export interface Accounts {
  authenticate: Authenticate;
  organisations: Organisations;
  people: People;
  lines: typeof lines;
  profiles: Profiles;
  photos: Photos;
  sessions: Sessions;
  devices: Devices;
  resets: Resets;
  signIn: SignIn;
  onboarding: Onboarding;
}

export function createAccounts(platform: Platform): Accounts {
  const organisations = new Organisations(platform);
  const people = new People(platform);
  const sessions = new Sessions(platform, people);
  const profiles = new Profiles(platform, people);
  const resets = new Resets(platform, people, sessions);
  return {
    authenticate: (accessToken, route) => sessions.authenticate(accessToken, route),
    organisations,
    people,
    lines,
    profiles,
    photos: new Photos(platform, profiles, people),
    sessions,
    devices: new Devices(platform, sessions),
    resets,
    signIn: new SignIn(platform, sessions),
    onboarding: new Onboarding(platform, organisations, people, sessions, resets),
  };
}
