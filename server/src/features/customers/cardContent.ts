import type { CallCard, CallRecord, CallRemote } from '@bpc/protocol';
import { formatNumber } from '@bpc/protocol/numbers';
import type { Customer } from './parties';

/** A card with its words for previews, search and push. */
export function withBody(card: CallCard): { card: CallCard; body: string } {
  const { name, note, simulated, calledBack } = card;
  const line = simulated ? ' (Simulated line)' : '';
  const body =
    note === null
      ? `Missed call from ${name}${line}${calledBack ? ', called back' : ''}`
      : `Call with ${name}${line}: ${note}`;
  return { card, body };
}

export type CardHeading = Pick<CallCard, 'name' | 'company' | 'number' | 'shownNumber'>;

export function headingOf({ caller }: CallRemote, number: string, { contact }: Customer): CardHeading {
  const shownNumber = formatNumber(number);
  const name = caller.name ?? shownNumber;
  const company = contact?.company && contact.company !== name ? contact.company : null;
  return { name, company, number, shownNumber };
}

export function cardOf(call: CallRecord, number: string, customer: Customer, note: string | null): CallCard {
  const { startedAt: at, simulated } = call;
  return { type: 'call_card', ...headingOf(call, number, customer), at, simulated, note, calledBack: null };
}
