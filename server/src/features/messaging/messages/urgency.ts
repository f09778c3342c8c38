import { canBeUrgent, type Message, type MessageExtras } from '@bpc/protocol';
import type { Accounts } from '../../accounts';
import { findSeats } from '../conversations/store';
import type { DutyDesk } from '../duty';
import type { Ledger } from '../ledger';

/** Works out whom an urgent message reaches, although they are off duty. */
export class Urgency {
  constructor(
    private readonly accounts: Accounts,
    private readonly hours: DutyDesk,
  ) {}

  /** What marking a message adds to it, or nothing if it is for nobody in particular. */
  async mark(ledger: Ledger, message: Message): Promise<Pick<MessageExtras, 'urgent' | 'urgentFor'> | undefined> {
    const { tx } = ledger;
    const { conversationId, senderId, mentionIds, urgentFor = [] } = message;
    const isDirect = ledger.conversation(conversationId).kind === 'direct';
    if (!canBeUrgent(message, isDirect)) return undefined;
    const [mentioned, spared] = [new Set(mentionIds), new Set([senderId, ...urgentFor])];
    const addressees = (await findSeats(tx, conversationId)).flatMap(({ userId, notify }) =>
      (isDirect || mentioned.has(userId)) && !spared.has(userId) && notify !== 'off' ? userId : [],
    );
    const preferences = await this.accounts.people.preferences(tx, addressees);
    const listening = addressees.filter((userId) => preferences.get(userId)?.alertFor !== 'nothing');
    const reached = [...urgentFor, ...(await this.hours.breakthroughs.spend(tx, senderId, listening))];
    return { urgent: true, urgentFor: reached.length > 0 ? reached : undefined };
  }
}
