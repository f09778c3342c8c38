import { routes } from '@bpc/protocol';
import { everyone, membersOnly, ownDataOnly, type Row } from '../table';

const email = 'someone@example.com';
const guess = { token: 'a-guess', password: 'a guessed password' };
const needsASecret = { verdicts: everyone('refused'), ownerIsRefused: true };
const organisation = { name: 'Mine', plan: 'basic', country: 'US' };

export const rows: Row[] = [
  { route: routes.startSignIn, input: () => ({ body: { email } }), verdicts: everyone('harmless') },
  { route: { method: 'GET', path: '/auth/lexend.woff2' }, verdicts: everyone('harmless') },
  {
    route: { method: 'GET', path: '/auth/sign-in' },
    input: () => ({ query: { email, app: 'web' } }),
    verdicts: everyone('harmless'),
  },
  {
    route: { method: 'POST', path: '/auth/sign-in' },
    input: () => ({ query: { email, app: 'web' }, body: guess }),
    ...needsASecret,
  },
  { route: routes.issueTokens, input: () => ({ body: { code: guess.token } }), ...needsASecret },
  { route: routes.issueTokens, input: ({ owner }) => ({ body: { refreshToken: owner.deviceId } }), ...needsASecret },
  {
    route: routes.signOut,
    input: ({ owner }) => ({ body: { refreshToken: owner.deviceId } }),
    verdicts: everyone('harmless'),
  },
  { route: routes.describeLink, input: () => ({ body: guess }), ...needsASecret },
  { route: routes.acceptLink, input: () => ({ body: guess }), ...needsASecret },
  {
    route: routes.setUp,
    input: () => ({ body: { ...guess, organisation, email, displayName: 'Me' } }),
    ...needsASecret,
  },

  { route: routes.getMe, verdicts: ownDataOnly },
  { route: routes.updateMe, input: ({ owner }) => ({ body: { id: owner.id, theme: 'dark' } }), verdicts: ownDataOnly },
  { route: routes.listPeople, verdicts: ownDataOnly },
  {
    route: routes.invitePerson,
    // Another organisation's administrator invites into their own, whatever the body says.
    input: ({ owner }) => ({
      body: { orgId: owner.orgId, email: `${crypto.randomUUID()}@example.com`, displayName: 'New' },
    }),
    verdicts: { ...membersOnly, administrator: 'entitled', foreigner: 'harmless' },
  },
  { route: routes.listDevices, verdicts: ownDataOnly },
  {
    route: routes.removeDevice,
    input: ({ spareDevice }) => ({ params: { id: spareDevice.deviceId } }),
    verdicts: { ...membersOnly, administrator: 'entitled' },
  },
];
