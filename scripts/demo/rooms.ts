import { routes, type RouteInput } from '@bpc/protocol';
import type { DemoPerson, Stage } from './stage';

export type Conversations = Record<
  'general' | 'workshop' | 'larkspur' | 'finances' | 'announcements' | 'lunch' | 'fair' | 'direct' | 'design' | 'group',
  string
>;

type Settings = RouteInput<typeof routes.updateRoom>['body'] & { name: string };

export async function openConversations({ people }: Stage): Promise<Conversations> {
  const { maya, theo, ines, kwame, hana, omar, ruth } = people;
  const everyone = Object.values(people);
  const idsOf = (owner: DemoPerson, members: DemoPerson[]): string[] =>
    members.filter((member) => member !== owner).map(({ id }) => id);
  const room = async (owner: DemoPerson, members: DemoPerson[], settings: Settings): Promise<string> => {
    const body = { kind: 'room', memberIds: idsOf(owner, members), ...settings } as const;
    return (await owner.call(routes.createConversation, { body })).id;
  };
  const chat = async (...members: DemoPerson[]): Promise<string> =>
    (await maya.call(routes.createConversation, { body: { kind: 'direct', memberIds: idsOf(maya, members) } })).id;
  const forAll = { open: true, autoJoin: true };

  return {
    general: await room(maya, everyone, { name: 'General', description: 'Anything that concerns us all', ...forAll }),
    announcements: await room(maya, everyone, { name: 'Announcements', announcement: true, ...forAll }),
    workshop: await room(theo, [maya, ines, kwame, omar, ruth], {
      name: 'Workshop',
      description: 'Machines, timber and who has the good chisels',
      open: true,
    }),
    larkspur: await room(maya, [theo, ines, kwame, omar], {
      name: 'Larkspur Café',
      description: 'Oak counter and shelves for the new café on Mill Street',
    }),
    finances: await room(maya, [hana], { name: 'Finances', description: 'Invoices and payroll' }),
    lunch: await room(omar, [ruth, kwame], { name: 'Lunch', description: 'Orders close at 11:30', open: true }),
    fair: await room(maya, [ines, theo], { name: 'Craft fair stand' }),
    direct: await chat(theo),
    design: await chat(ines),
    group: await chat(kwame, omar),
  };
}
