import type { CallCard, CallRecord } from '@bpc/protocol';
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

export function cardOf(call: CallRecord, number: string, { contact }: Customer, note: string | null): CallCard {
  const shownNumber = formatNumber(number);
  const name = call.caller.name ?? shownNumber;
  const company = contact?.company && contact.company !== name ? contact.company : null;
  const { startedAt: at, simulated } = call;
  return { type: 'call_card', name, company, number, shownNumber, at, simulated, note, calledBack: null };
}
