import { type Feature, isEmergencyNumber, notANumber, type Party, Refusal } from '@bpc/protocol';
import { parseParty, parseSender } from '@bpc/protocol/numbers';
import type { Handle } from '../../platform/database/database';
import { requireFeature } from '../../platform/refusals';
import type { Accounts } from '../accounts';
import type { Contacts } from '../contacts';
import type { Hours } from '../hours';

/** The rules that calls, texts and faxes share about business numbers and the outside parties at their far ends. */
export class Lines {
  constructor(private readonly features: { accounts: Accounts; hours: Hours; contacts: Contacts }) {}

  /** Whose something inbound is, and who sent it. It is refused if nobody answers the number or the plan lacks it. */
  async arrival(
    db: Handle,
    feature: Feature,
    { from, to }: { from: string; to: string },
    /** Takes it in place of whoever answers the number. */
    addresseeId?: string,
  ): Promise<{ orgId: string; userId: string; sender: Party }> {
    const { lines, organisations } = this.features.accounts;
    const line = await lines.whoAnswers(db, to);
    const [orgId, userId] = [line?.orgId, addresseeId ?? line?.userId];
    if (!orgId || !userId) throw new Refusal('not_found', `Nobody here answers ${to}.`);
    requireFeature(await organisations.entitlements(db, orgId), feature);
    return { orgId, userId, sender: parseSender(from, (await organisations.find(db, orgId)).country) };
  }

  /** The number that a person sends from. */
  async requireOwn(db: Handle, userId: string): Promise<string> {
    const number = await this.features.accounts.lines.callsFrom(db, userId);
    if (!number) throw new Refusal('forbidden', 'You have no business number. Ask an administrator for one.');
    return number;
  }

  /** Reads a typed recipient: a full number or a short code, and never an emergency number. */
  async recipient(db: Handle, orgId: string, typed: string): Promise<Party> {
    const party = parseParty(typed, (await this.features.accounts.organisations.find(db, orgId)).country);
    if (isEmergencyNumber(typed) || (party?.kind === 'short' && isEmergencyNumber(party.number))) {
      throw new Refusal('invalid', 'This app cannot reach emergency or service numbers. Use a phone of your own.');
    }
    if (!party) throw new Refusal('invalid', notANumber);
    return party;
  }

  /** Whether a sender is a contact whom this person lets through while off duty. */
  async getsThrough(db: Handle, orgId: string, userId: string, sender: Party): Promise<boolean> {
    const { contacts: allowed } = (await this.features.hours.rota.ofOne(db, userId)).alwaysThrough;
    return this.features.contacts.lookup.isAmong(db, orgId, sender, allowed);
  }
}
