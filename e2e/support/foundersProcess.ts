import { addUser, createOrganisation } from '../../server/src/cli/accountCommands';

process.on('message', async (founder: { name: string; email: string }) => {
  const [organisation] = await createOrganisation({ name: 'Northgate Joinery', plan: 'premium', country: 'US' });
  const { id } = organisation!.data as { id: string };
  const [invitation] = await addUser({ ...founder, org: id, admin: true });
  process.send!(invitation!.data);
});
