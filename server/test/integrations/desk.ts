import { type Integration, routes } from '@bpc/protocol';
import { expect } from 'vitest';
import { openPhones } from '../calls/phones';

/** An office whose server may reach loopback, with what its administrator does about CRMs. */
export async function openDesk(settings: Record<string, string> = { OUTBOUND_ALLOW: '127.0.0.1' }) {
  const office = await openPhones(settings);
  const { ana, pass } = office;
  const list = async () => (await ana.call(routes.listIntegrations)).items;
  const lookUp = (number = '+12025550143') => ana.call(routes.lookUpNumber, { query: { number } });
  const statusOf = async ({ id }: Integration) => (await list()).find((item) => item.id === id)!.crm!;
  return {
    ...office,
    list,
    lookUp,
    statusOf,
    nameOf: async (number?: string) => (await lookUp(number)).name,
    async connect(body: object) {
      const answer = await ana.attempt(routes.connectCrm, { body });
      expect(answer.status, JSON.stringify(answer.body)).toBe(200);
      await pass(0);
      return answer.body as Integration;
    },
    async refusalOf(body: object) {
      const answer = await ana.attempt(routes.connectCrm, { body });
      expect(answer.status).toBe(400);
      return answer.body.error.message as string;
    },
    async sync(crm: Integration) {
      await ana.call(routes.syncCrm, { params: crm });
      await pass(0);
      return statusOf(crm);
    },
  };
}
