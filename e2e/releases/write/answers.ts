import { fillPath, type Route, routes } from '@bpc/protocol';
import type { Demo } from '../../../scripts/demo/fill';
import { outsideNumbers } from '../../../scripts/demo/phone';
import { type Answers, type Facts, openFixture, sha256 } from '../support/fixture';

const at = (route: Route, id?: string) => fillPath(route, { id });
const each = (ids: Record<string, string>, ...asked: Route[]) =>
  Object.values(ids).flatMap((id) => asked.map((route) => at(route, id)));

const personalPaths = [
  ...[routes.getMe, routes.getDuty, routes.getAway, routes.listConversations, routes.listActivity],
  ...[routes.listDrafts, routes.listScheduled, routes.listSaved, routes.listCalls, routes.listTasks],
].map((route) => at(route));

function ownerPaths({ conversations: { lunch, ...mine }, messages, calls, contacts, tasks, meetings }: Demo) {
  return [
    ...[routes.listPeople, routes.getUsualHours, routes.listOpenRooms, routes.listAudit].map((route) => at(route)),
    ...[routes.listContacts, routes.listSpam, routes.listWebhooks, routes.listApiTokens].map((route) => at(route)),
    ...[routes.listTexts, routes.listTextThreads, routes.listFaxes, routes.listMeetings].map((route) => at(route)),
    ...each(mine, routes.listMessages, routes.listMembers),
    ...each({ id: mine.larkspur }, routes.listPins, routes.listFiles, routes.listRoomCustomers),
    ...each({ id: mine.workshop }, routes.listRoomWebhooks),
    ...each({ id: messages.thread }, routes.getThread),
    ...each({ id: calls.answered }, routes.getCallerCard),
    ...each({ id: contacts.library }, routes.listContactTasks),
    ...each(tasks, routes.getTask),
    ...each(meetings, routes.getMeeting),
    `${at(routes.listMessages, mine.larkspur)}?threadId=${messages.thread}`,
    `${at(routes.lookUpNumber)}?number=${encodeURIComponent(outsideNumbers.nora)}`,
    `${at(routes.listContacts)}?q=lark`,
    `${at(routes.search)}?q=shelves`,
  ];
}

/** Asks this release, in the way that later ones will be asked. */
export async function recordAnswers(folder: string, facts: Facts, demo: Demo): Promise<Answers> {
  const { owner, read, download } = await openFixture(folder, facts);
  const reads: Answers['reads'] = [];
  const ask = async (email: string, path: string) => reads.push({ email, path, body: await read(email, path) });
  for (const email of facts.emails) for (const path of personalPaths) await ask(email, path);
  for (const path of ownerPaths(demo)) await ask(owner.email, path);

  const { items: faxes } = await owner.call(routes.listFaxes);
  const { voicemail } = await owner.call(routes.getCall, { params: { id: demo.calls.voicemail } });
  const fileIds = [...Object.values(demo.files), ...faxes.map(({ pdfKey }) => pdfKey), voicemail!.storageKey!];
  const pictured = (await owner.call(routes.listPeople)).items.filter(({ photoId }) => photoId);
  const paths = [
    ...fileIds.map((id) => at(routes.downloadAttachment, id)),
    ...pictured.map((person) => fillPath(routes.getPhoto, person)),
  ];
  const files = await Promise.all(paths.map(async (path) => ({ path, sha256: sha256(await download(path)) })));
  return { ...facts, reads, files };
}
