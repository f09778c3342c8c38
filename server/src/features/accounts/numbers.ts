import { type MainNumberChanges, type Organisation, Refusal } from '@bpc/protocol';
import type { Caller } from '../../platform/caller';
import type { Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { takeNumbers } from './newcomers';
import type { Organisations, Reason } from './organisations';
import type { People } from './people';
import { releaseNumber } from './store/numbers';
import { lockOrganisation } from './store/organisations';
import type { OrganisationRow } from './tables';
import { readBusinessNumber } from './typedNumber';
import { toOrganisation } from './views';

/** Gives up one number for another, as it was typed, and returns the new one. Nothing typed means none. */
export async function exchangeNumber(
  tx: Transaction,
  { id: orgId, country }: OrganisationRow,
  held: string | null,
  typed: string | null,
): Promise<string | null> {
  const number = typed ? readBusinessNumber(typed, country) : null;
  if (number === held) return held;
  if (number) await takeNumbers(tx, orgId, [number]);
  await releaseNumber(tx, held);
  return number;
}

/** The organisation's main number, and the one person who answers it. */
export class MainNumber {
  constructor(
    private readonly platform: Platform,
    private readonly organisations: Organisations,
    private readonly people: People,
  ) {}

  set({ orgId, userId: actorId }: Caller, { number, userId }: MainNumberChanges): Promise<Organisation> {
    return this.platform.database.write(async (tx) => {
      if (userId) await this.people.requireColleagues(tx, orgId, [userId]);
      const before = await lockOrganisation(tx, orgId);
      const mainNumber =
        number === undefined ? before.mainNumber : await exchangeNumber(tx, before, before.mainNumber, number);
      if (userId && !mainNumber) throw new Refusal('conflict', 'Set the main number first.');
      const answererId = userId === undefined ? before.mainNumberUserId : userId;
      return toOrganisation(await this.save(tx, before, mainNumber, mainNumber && answererId, actorId));
    });
  }

  async save(
    tx: Transaction,
    before: OrganisationRow,
    mainNumber: string | null,
    mainNumberUserId: string | null,
    actorId: string,
  ): Promise<OrganisationRow> {
    const reasons: Reason[] = [];
    if (mainNumber !== before.mainNumber) {
      reasons.push({ action: 'mainNumber.changed', details: { from: before.mainNumber, to: mainNumber } });
    }
    if (mainNumber && mainNumberUserId !== before.mainNumberUserId) {
      reasons.push(
        mainNumberUserId
          ? { action: 'mainNumber.assigned', subjectId: mainNumberUserId }
          : { action: 'mainNumber.unassigned' },
      );
    }
    if (reasons.length === 0) return before;
    return this.organisations.save(tx, before, { mainNumber, mainNumberUserId }, actorId, reasons);
  }
}
