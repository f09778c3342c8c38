import { timestamp } from '../../platform/clock';
import type { Platform } from '../../platform/platform';
import { audit } from './audit';
import type { People } from './people';
import { liveLink } from './store/links';
import { lockUser, usersByEmail } from './store/users';

/** Tells administrators of a link that could not be mailed. Whoever asks for a reset may be a stranger, so is not told. */
export function reportFailedLinks({ mail, clock }: Platform, people: People): void {
  mail.failed.listen(async (tx, { kind, id: hash, address }) => {
    const [found] = kind === 'link' ? await usersByEmail(tx, [address]) : [];
    if (!found) return;
    const { id, orgId, account } = await lockUser(tx, found.id);
    await audit(tx, clock, [{ orgId, actorId: null, action: 'user.mailFailed', subjectId: id }]);
    // An invitation that has been renewed since has a mail of its own.
    if (account === 'invited' && (await liveLink(tx, hash, timestamp(clock))))
      await people.change(tx, id, { invitationFailed: 1 });
  });
}
