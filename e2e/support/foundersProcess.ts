import { addUser, createOrganisation } from '../../server/src/cli/accountCommands';

async function invite(founder: object) {
  const [organisation] = await createOrganisation({ name: 'Northgate Joinery', plan: 'premium', country: 'US' });
  const { id } = organisation!.data as { id: string };
  const [invitation] = await addUser({ ...founder, org: id, admin: true });
  process.send!(invitation!.data);
}

process.on('message', (founder: object) => void invite(founder));
