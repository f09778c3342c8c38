import { routes } from '@bpc/protocol';
import { everyone, membersOnly, ownDataOnly, type Row } from '../table';

const needsASecret = { verdicts: everyone('refused'), ownerIsRefused: true };
const ownOrganisation = { ...membersOnly, administrator: 'entitled', foreigner: 'harmless' } as const;
const page = (path: string) => ({ method: 'GET', path }) as const;
const credential = {
  id: 'AAAA',
  rawId: 'AAAA',
  type: 'public-key',
  clientExtensionResults: {},
  response: { clientDataJSON: 'AAAA', attestationObject: 'AAAA' },
};

export const rows: Row[] = [
  { route: routes.getSso, verdicts: ownOrganisation },
  { route: routes.requireSso, input: () => ({ body: { required: false } }), verdicts: ownOrganisation },
  { route: routes.removeSso, verdicts: ownOrganisation },
  {
    route: routes.connectSso,
    // Plain HTTP is refused before any connection is made. The feature's own tests have a provider.
    input: () => ({ body: { issuer: 'http://provider.invalid', clientId: 'chat', clientSecret: 'secret' } }),
    ...needsASecret,
  },
  { route: page('/auth/sso/start'), input: () => ({ query: { email: 'a@example.com', app: 'web' } }), ...needsASecret },
  { route: page('/auth/sso/callback'), input: () => ({ query: { code: 'a', state: 'guess' } }), ...needsASecret },

  { route: page('/auth/passkeys.js'), verdicts: everyone('harmless') },
  { route: page('/auth/passkeys/new'), verdicts: everyone('harmless') },
  { route: routes.challengePasskey, verdicts: everyone('harmless') },
  { route: routes.listPasskeys, verdicts: ownDataOnly },
  // The table's server has an IP address, and so no passkeys.
  { route: routes.removePasskey, input: ({ owner }) => ({ params: { id: owner.id } }), ...needsASecret },
  {
    route: routes.issuePasskeyTicket,
    input: () => ({ body: { name: 'Phone', password: 'a guess' } }),
    ...needsASecret,
  },
  { route: routes.startPasskey, input: ({ owner }) => ({ body: { ticket: owner.deviceId } }), ...needsASecret },
  { route: routes.finishPasskey, input: () => ({ body: credential }), ...needsASecret },
];
