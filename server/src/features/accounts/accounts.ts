import type { Authenticate } from '../../platform/caller';
import type { Platform } from '../../platform/platform';
import { ApiTokens } from './apiTokens';
import { Devices } from './devices';
import { reportFailedLinks } from './failedMail';
import { Importer } from './importing/importer';
import * as lines from './lines';
import { MainNumber } from './numbers';
import { Onboarding } from './onboarding';
import { Organisations } from './organisations';
import { Passkeys } from './passkeys/passkeys';
import { People } from './people';
import { Photos } from './photos';
import { Profiles } from './profiles';
import { Reconfirmation } from './reconfirmation';
import { Resets } from './resets';
import { Enrolment } from './secondFactor/enrolment';
import { Offers } from './secondFactor/offers';
import { FactorPolicy } from './secondFactor/policy';
import { SecondFactors } from './secondFactor/secondFactors';
import { Sessions } from './sessions';
import { SignIn } from './signIn';
import { Providers } from './sso/providers';
import { SingleSignOn } from './sso/singleSignOn';
import { Staff } from './staff';

export interface Accounts {
  authenticate: Authenticate;
  organisations: Organisations;
  people: People;
  staff: Staff;
  importer: Importer;
  mainNumber: MainNumber;
  lines: typeof lines;
  profiles: Profiles;
  photos: Photos;
  sessions: Sessions;
  devices: Devices;
  apiTokens: ApiTokens;
  resets: Resets;
  signIn: SignIn;
  reconfirmation: Reconfirmation;
  enrolment: Enrolment;
  factorPolicy: FactorPolicy;
  passkeys: Passkeys;
  providers: Providers;
  singleSignOn: SingleSignOn;
  onboarding: Onboarding;
}

export function createAccounts(platform: Platform): Accounts {
  const organisations = new Organisations(platform);
  const people = new People(platform);
  const mainNumber = new MainNumber(platform, organisations, people);
  const sessions = new Sessions(platform, people);
  const profiles = new Profiles(platform, people);
  const resets = new Resets(platform, people, sessions);
  const secondFactors = new SecondFactors(platform, people);
  const offers = new Offers(platform);
  const signIn = new SignIn(platform, sessions, secondFactors, offers);
  const reconfirmation = new Reconfirmation(platform, signIn);
  const providers = new Providers(platform);
  reportFailedLinks(platform, people);
  return {
    authenticate: (accessToken, route) => sessions.authenticate(accessToken, route),
    organisations,
    people,
    staff: new Staff(platform, people, mainNumber),
    importer: new Importer(platform, people),
    mainNumber,
    lines,
    profiles,
    photos: new Photos(platform, profiles, people),
    sessions,
    devices: new Devices(platform, sessions),
    apiTokens: new ApiTokens(platform, sessions),
    resets,
    signIn,
    reconfirmation,
    enrolment: new Enrolment(platform, reconfirmation, offers),
    factorPolicy: new FactorPolicy(platform, organisations),
    passkeys: new Passkeys(platform, people, signIn, reconfirmation),
    providers,
    singleSignOn: new SingleSignOn(platform, people, providers, signIn),
    onboarding: new Onboarding(platform, organisations, people, sessions, resets, secondFactors, offers),
  };
}
