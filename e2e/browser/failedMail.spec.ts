import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { MailServer } from '../../scripts/testing/mailServer';
import { expectAccessible } from '../support/accessibility';
import { button } from '../support/entry';
import { test } from '../support/fixtures';

test('mail that is refused shows to whoever invited a colleague or a guest', async ({ privateServer, newTeam }) => {
  const smtp = await MailServer.start();
  try {
    const server = await privateServer({ settings: smtp.settings });
    const { page, api } = await newTeam(server).person('Ana Silva');
    smtp.refuseWith = 550;

    await page.goto('/app/admin/users');
    await expect(button(page, 'Invite')).toBeVisible();
    await api(routes.invitePerson, { body: { displayName: 'Zoë Hart', email: 'zoe@mistyped.example' } });
    await expect(button(page, /Zoë Hart/)).toContainText('Mail failed');
    await button(page, /Zoë Hart/).click();
    const warning = page.getByText(/Their invitation could not be mailed/);
    await expect(warning).toBeVisible();
    await expectAccessible(page);
    smtp.refuseWith = undefined;
    await button(page, /^Renew invitation/).click();
    await expect.poll(() => smtp.mails.flatMap(({ recipients }) => recipients)).toContain('zoe@mistyped.example');
    await expect(warning).toHaveCount(0);

    smtp.refuseWith = 550;
    await page.goto('/app/meetings');
    const body = { title: 'Quote review', guestEmails: ['gus@mistyped.example'] };
    const meeting = await api(routes.createMeeting, { body });
    await expect(button(page, /^Quote review/)).toContainText('Mail failed');
    await button(page, /^Quote review/).click();
    const unreached = page.getByText(/Mail to gus@mistyped.example failed/);
    await expect(unreached).toBeVisible();
    await expectAccessible(page);
    await api(routes.updateMeeting, { params: meeting, body: { guestEmails: [] } });
    await expect(unreached).toHaveCount(0);
  } finally {
    await smtp.stop();
  }
});
