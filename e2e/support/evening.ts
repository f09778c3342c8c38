import { routes } from '@bpc/protocol';
import { expect, type Page } from '@playwright/test';
import { caller, callScreen, incomingCall, press } from './calls';
import { chatOn } from './chat';
import { untilLive } from './network';
import type { Team } from './team';

const minute = 60_000;

/** For a private server, whose clock `dawn` can move on. */
export const dawnSettings = {
  NODE_OPTIONS: `--import ${new URL('clockJump.mjs', import.meta.url).href}`,
  CLOCK_JUMP_MS: String(3 * minute),
};

/** The note above the composer, with its choices. */
export function offDutyNote(page: Page) {
  const note = page.getByRole('region', { name: 'Who is off duty' });
  return {
    note,
    hold: note.getByRole('button', { name: 'Send when they’re back' }),
    urgent: note.getByRole('switch', { name: /^Mark urgent/ }),
  };
}

/**
 * Priya is off, Sam covers for her, and Ada has their chat open. Priya's only shift is three days away, so that it is
 * her evening whenever the test runs. Her page is blank.
 */
export async function evening(team: Team) {
  const priya = await team.person('Priya Nair', { blank: true, alerts: true });
  const [ada, sam] = await Promise.all([caller(team, 'Ada Okafor'), caller(team, 'Sam Reyes')]);
  const back = new Date(Date.now() + 3 * 86_400_000);
  back.setUTCHours(9, 0, 0, 0);
  const shifts = [{ day: back.getUTCDay() || 7, from: '09:00', to: '17:00' }];
  await priya.api(routes.setHours, { body: { timeZone: 'UTC', shifts, coverUserId: sam.id } });
  const { id } = await ada.api(routes.createConversation, { body: { kind: 'direct', memberIds: [priya.id] } });
  const path = `/app/messages/${id}`;
  await ada.page.goto(path);
  const chat = chatOn(ada.page);
  const { hold, urgent } = offDutyNote(ada.page);
  return {
    ada,
    priya,
    sam,
    back,
    path,
    params: { id },
    chat,
    async sendHeld(text: string) {
      await chat.input.fill(text);
      await hold.click();
      await expect(chat.input).toHaveValue('');
    },
    async markUrgent(text: string) {
      await chat.input.fill(text);
      await urgent.click();
      await expect(urgent).toBeChecked();
    },
    /** Priya's shift starts. It is first brought near, with what is held for it, so that the clocks stay close. */
    async dawn(server: { pid?: number }) {
      const start = new Date(Math.ceil(Date.now() / minute + 1) * minute);
      const [from, to] = [0, 60].map((later) => new Date(+start + later * minute).toISOString().slice(11, 16));
      await priya.api(routes.setHours, {
        body: { timeZone: 'UTC', shifts: [{ day: start.getUTCDay() || 7, from, to }] },
      });
      for (const held of (await ada.api(routes.listScheduled)).items)
        await ada.api(routes.updateScheduled, { params: held, body: { sendAt: start.toISOString() } });
      process.kill(server.pid!, 'SIGUSR2');
    },
    /** Ada calls Priya, and Sam answers. The call is left up. */
    async coveredCall() {
      await untilLive(sam.page);
      await ada.page.getByRole('button', { name: 'Call Priya Nair' }).click();
      await expect(ada.page.getByRole('dialog')).toContainText('Sam Reyes is covering, and will get your call.');
      await press(ada.page, 'Call Sam Reyes');
      await expect(incomingCall(sam.page)).toContainText('Covering for Priya Nair');
      await press(sam.page, 'Accept');
      await expect(callScreen(sam.page).getByRole('switch', { name: 'Hold' })).toBeEnabled();
    },
  };
}
