import type { Me, Preferences, User } from '@bpc/protocol';
import type { Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import type { People } from './people';
import { requireOrganisation } from './store/organisations';
import { lockUser, updateUser } from './store/users';
import { toMe } from './views';

const seenByColleagues = ['displayName', 'title', 'photoId', 'timeZone'] as const;

type ProfileChanges = Partial<Pick<User, (typeof seenByColleagues)[number] | 'theme' | 'callerNumber'>> & {
  preferences?: Partial<Preferences>;
};

/** What people set for themselves. */
export class Profiles {
  constructor(
    private readonly platform: Platform,
    private readonly people: People,
  ) {}

  update(userId: string, changes: ProfileChanges): Promise<Me> {
    return this.platform.database.write((tx) => this.updateIn(tx, userId, changes));
  }

  async updateIn(tx: Transaction, userId: string, changes: ProfileChanges): Promise<Me> {
    const stored = JSON.parse((await lockUser(tx, userId)).preferences) as Partial<Preferences>;
    const row = { ...changes, preferences: JSON.stringify({ ...stored, ...changes.preferences }) };
    const isPublic = seenByColleagues.some((field) => changes[field] !== undefined);
    const user = await (isPublic ? this.people.change(tx, userId, row) : updateUser(tx, userId, row));
    const me = toMe(user, await requireOrganisation(tx, user.orgId));
    tx.afterCommit(() => this.platform.realtime.emit(channels.user(userId), 'me:updated', me));
    return me;
  }
}
