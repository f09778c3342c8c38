import { routes } from '@bpc/protocol';
import { everyone, membersOnly, ownDataOnly, type Row } from '../table';

const administratorsOnly = { ...membersOnly, administrator: 'entitled' } as const;
const nobodySucceeds = { verdicts: everyone('refused'), ownerIsRefused: true };
const guessedPassword = () => ({ body: { password: 'a guessed password' } });
const forgotten = () => ({ query: { email: 'someone@example.com', app: 'web' } });

// The photo's tests try strangers with a real one.
export const rows: Row[] = [
  { route: routes.listTimeZones, verdicts: ownDataOnly },
  { route: routes.setPhoto, ...nobodySucceeds },
  { route: routes.removePhoto, verdicts: { ...ownDataOnly, colleague: 'entitled', administrator: 'entitled' } },
  // A shared file is no photo, though both lie in one store.
  {
    route: routes.getPhoto,
    input: ({ owner, file }) => ({ params: { id: owner.id, photoId: file.id } }),
    ...nobodySucceeds,
  },
  { route: { method: 'GET', path: '/auth/forgot' }, input: forgotten, verdicts: everyone('harmless') },
  // This server sends no mail.
  { route: { method: 'POST', path: '/auth/forgot' }, input: forgotten, ...nobodySucceeds },
  { route: routes.getSecurity, verdicts: ownDataOnly },
  {
    route: routes.changePassword,
    input: () => ({ body: { currentPassword: 'a guessed password', newPassword: 'a password of mine' } }),
    ...nobodySucceeds,
  },
  { route: routes.startSecondFactor, input: guessedPassword, ...nobodySucceeds },
  {
    route: routes.finishSecondFactor,
    input: () => ({ body: { ticket: 'a guess', code: '123456' } }),
    ...nobodySucceeds,
  },
  { route: routes.removeSecondFactor, input: guessedPassword, ...nobodySucceeds },
  {
    route: routes.resetSsoAccount,
    input: ({ member }) => ({ params: { id: member.id } }),
    verdicts: administratorsOnly,
  },
  {
    route: routes.createResetLink,
    input: ({ member }) => ({ params: { id: member.id } }),
    verdicts: administratorsOnly,
  },
  {
    route: routes.listPersonDevices,
    input: ({ member }) => ({ params: { id: member.id } }),
    verdicts: administratorsOnly,
  },
];
