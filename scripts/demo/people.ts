import { routes } from '@bpc/protocol';
import { apiClient } from '../apiClient';
import { drawPortrait } from './files';
import { type Cast, DemoPerson, type DemoServer, fileForm, type Profile, type Stage } from './stage';

export const companyName = 'Alder & Pine Joinery';
export const mainNumber = '+12025550100';

const profile = (name: string, title: string, mailbox: string, line: number): Profile => ({
  name,
  title,
  email: `${mailbox}@example.com`,
  number: `+120255501${line}`,
});

const profiles: Record<keyof Cast, Profile> = {
  maya: profile('Maya Lindqvist', 'Owner', 'maya', 11),
  theo: profile('Theo Brandt', 'Workshop lead', 'theo', 12),
  ines: profile('Inês Carvalho', 'Designer', 'ines', 13),
  kwame: profile('Kwame Boateng', 'Installer', 'kwame', 14),
  hana: profile('Hana Sato', 'Bookkeeper', 'hana', 15),
  omar: profile('Omar Haddad', 'Finisher', 'omar', 16),
  ruth: profile('Ruth Delacroix', 'Apprentice', 'ruth', 17),
};

/** Those whom one is invited to sign in as. */
export const leadsOf = ({ maya, theo, ines }: Cast): DemoPerson[] => [maya, theo, ines];

interface Founding {
  password: string;
  timeZone: string;
}

async function accept(
  { loopbackUrl }: DemoServer,
  { id, inviteUrl }: { id: string; inviteUrl: string },
  who: Profile,
  { password, timeZone }: Founding,
): Promise<DemoPerson> {
  const token = /[\w-]+$/.exec(inviteUrl)![0];
  const device = { name: 'Demo script', timeZone };
  const tokens = await apiClient(loopbackUrl)(routes.acceptLink, { body: { token, password, device } });
  const person = new DemoPerson(loopbackUrl, id, who, password, tokens);
  await person.call(routes.updateMe, { body: { title: who.title } });
  return person;
}

export async function foundCompany(server: DemoServer, founding: Founding): Promise<{ orgId: string; people: Cast }> {
  const { maya: owner, ...staff } = profiles;
  const details = ['--plan', 'premium', '--country', 'US', '--time-zone', founding.timeZone];
  const orgId = (await server.cli('org', 'create', '--name', companyName, ...details)).id!;
  const identity = ['--name', owner.name, '--email', owner.email, '--number', owner.number];
  const { id, inviteUrl } = await server.cli('user', 'add', '--org', orgId, '--admin', ...identity);
  const maya = await accept(server, { id: id!, inviteUrl: inviteUrl! }, owner, founding);
  await maya.call(routes.setMainNumber, { body: { number: mainNumber, userId: maya.id } });

  const joined = Object.entries(staff).map(async ([key, who]) => {
    const invitation = await maya.call(routes.invitePerson, { body: { displayName: who.name, email: who.email } });
    await maya.call(routes.updatePerson, { params: { id: invitation.id }, body: { businessNumber: who.number } });
    return [key, await accept(server, invitation, who, founding)];
  });
  const people = { maya, ...Object.fromEntries(await Promise.all(joined)) } as Cast;
  await people.ines.call(routes.setPhoto, { body: fileForm('ines.png', await drawPortrait()) });
  return { orgId, people };
}

/** Told last, so that no call of the story finds somebody off duty. */
export async function setHours({ people, inDays }: Stage, timeZone: string): Promise<void> {
  const { maya, theo, kwame, hana } = people;
  const shifts = [1, 2, 3, 4, 5].map((day) => ({ day, from: '08:00', to: '17:00' }));
  const day = (days: number): string => inDays(days).slice(0, 10);
  const holidays = [{ from: day(200), to: day(204), name: 'Workshop shutdown' }];
  await maya.call(routes.setUsualHours, { body: { shifts, holidays } });
  // With no shifts, they are on duty whenever the demo runs.
  for (const lead of leadsOf(people)) await lead.call(routes.setHours, { body: { timeZone, shifts: [] } });
  await hana.call(routes.updateDuty, {
    body: {
      daysOff: [{ from: day(-1), to: day(6), name: 'Holiday' }],
      coverUserId: maya.id,
      autoReply: 'I am away this week. For invoices, please call our main number.',
    },
  });
  await maya.call(routes.letThrough, { params: { kind: 'people', id: theo.id } });
  await kwame.call(routes.setStatus, { body: { text: 'On site at Larkspur Café' } });
}
