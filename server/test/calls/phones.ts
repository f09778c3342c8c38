import { type CallQuery, type CallRecord, type CallState, type Route, routes } from '@bpc/protocol';
import { startTestServer, TestClock, type TestPerson } from '../support';
import type { RecordingSocket } from '../support/recordingSocket';

export const numbers = { ana: '+12025550100', ben: '+12025550101', customer: '+12025550143' };

/** Ana (an administrator) and Ben with business numbers, and Cleo with none, on a clock that the test moves. */
export async function openPhones(settings: Record<string, string> = {}, clock = new TestClock()) {
  const server = await startTestServer({ clock, settings });
  const org = await server.createOrg();
  const add = (name: string, details: object = {}) => server.addPerson(org, name, details);
  return {
    server,
    org,
    clock,
    ana: await add('Ana', { role: 'admin', businessNumber: numbers.ana }),
    ben: await add('Ben', { businessNumber: numbers.ben }),
    cleo: await add('Cleo'),
    /** Lets each span of seconds pass in turn, and what falls due happen. */
    async pass(...spans: number[]) {
      for (const seconds of spans) {
        clock.advance(seconds * 1000);
        await server.running.platform.jobs.settle();
      }
    },
    async ring(from = numbers.customer, to = numbers.ana, caller = {}) {
      return { id: await server.running.features.carrier.ring(from, to, caller) };
    },
  };
}

export const dial = (caller: TestPerson, to: string | { id: string }) =>
  caller.call(routes.placeCall, { body: { to: typeof to === 'string' ? to : to.id } });

export const act = (person: TestPerson, route: Route, { id }: { id: string }, body?: object) =>
  person.call(route, { params: { id }, body }) as Promise<unknown> as Promise<CallRecord>;

export const recordOf = (person: TestPerson, call: { id: string }) => act(person, routes.getCall, call);

export async function talk(caller: TestPerson, callee: TestPerson) {
  const call = await dial(caller, callee);
  await act(callee, routes.acceptCall, call);
  return recordOf(caller, call);
}

export const historyOf = async (person: TestPerson, query: Partial<CallQuery> = {}) =>
  (await person.call(routes.listCalls, { query })).items;

export const reaches = (socket: RecordingSocket, state: CallState) =>
  socket.next('call:state', (record) => record.state === state);
