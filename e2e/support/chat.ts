import { routes } from '@bpc/protocol';
import type { Page } from '@playwright/test';
import type { ApiCaller } from './api';
import { button } from './entry';

interface Member {
  id: string;
  api: ApiCaller;
}

/** A new room, with what tests do to it through the API. */
export async function roomOf(owner: Member, ...members: Member[]) {
  const { id } = await owner.api(routes.createConversation, {
    body: { kind: 'room', name: 'Dispatch', memberIds: members.map((member) => member.id) },
  });
  const params = { id };
  const post = (sender: Member, body: string) => sender.api(routes.postMessage, { params, body: { body } });
  return {
    id,
    params,
    path: `/app/messages/${id}`,
    post,
    reply: (sender: Member, root: { id: string }, body: string) =>
      sender.api(routes.postMessage, { params, body: { body, threadId: root.id } }),
    /** Posts "Note 1", "Note 2" and so on. */
    async postNotes(sender: Member, count: number) {
      for (let number = 1; number <= count; number++) await post(sender, `Note ${number}`);
    },
    async unreadOf(member: Member) {
      return (await member.api(routes.getConversation, { params })).unreadCount;
    },
    async bodies() {
      const { items } = await owner.api(routes.listMessages, { params, query: {} });
      return items.filter(({ kind }) => kind === 'text').map(({ body }) => body);
    },
  };
}

/** The parts of the open conversation. */
export function chatOn(page: Page) {
  const history = page.getByRole('region', { name: 'Message history' });
  const input = page.getByRole('textbox', { name: 'Message', exact: true });
  const sendButton = page.getByRole('button', { name: 'Send', exact: true });
  return {
    history,
    input,
    sendButton,
    clocks: history.getByRole('img', { name: 'Sending' }),
    jump: page.getByRole('button', { name: /^Jump to latest/ }),
    line: (text: string) => history.getByText(text, { exact: true }),
    async send(text: string) {
      await input.fill(text);
      await sendButton.click();
      await history.getByText(text, { exact: true }).waitFor();
    },
  };
}

/** The parts of the open thread. */
export function threadOn(page: Page) {
  const pane = page.getByRole('region', { name: 'Thread', exact: true });
  const line = (text: string) => pane.getByRole('region', { name: 'Replies' }).getByText(text, { exact: true });
  const input = pane.getByRole('textbox');
  return {
    pane,
    input,
    line,
    follow: button(pane, 'Follow'),
    unfollow: button(pane, 'Unfollow'),
    close: button(pane, /^(Back|Close thread)$/),
    async send(text: string) {
      await input.fill(text);
      await button(pane, 'Send').click();
      await line(text).waitFor();
    },
  };
}
