import type { ClientEvent, Route } from '@bpc/protocol';
import type { World } from './world';

export type Stranger = keyof World['strangers'];

/**
 * - `refused`: an error, and nothing at all changes.
 * - `harmless`: an answer, which neither shows nor touches what is kept from this stranger.
 * - `entitled`: this person may do it, so it is not tried.
 */
export type Verdict = 'refused' | 'harmless' | 'entitled';
type Verdicts = Record<Stranger, Verdict>;

export const everyone = (verdict: Verdict): Verdicts => ({
  signedOut: verdict,
  colleague: verdict,
  administrator: verdict,
  foreigner: verdict,
});
export const membersOnly = everyone('refused');
export const ownDataOnly: Verdicts = { ...everyone('harmless'), signedOut: 'refused' };
export const organisationOnly: Verdicts = { ...membersOnly, colleague: 'entitled', administrator: 'entitled' };

type Input = { params?: object; query?: object; body?: object };

/** Each `rows/*.ts` exports `rows`. A route or event may have several. */
export type Row = {
  verdicts: Verdicts;
  /** The world's owner makes the same request last, and must succeed unless this is set. It proves the input valid. */
  ownerIsRefused?: boolean;
} & (
  | { route: Pick<Route, 'method' | 'path'>; input?: (world: World) => Input }
  | { event: ClientEvent; payload: (world: World) => object }
);

export const nameOf = (row: Row) => ('route' in row ? `${row.route.method} ${row.route.path}` : `event ${row.event}`);
