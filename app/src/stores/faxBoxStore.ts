import { workStore } from './workStore';

export type FaxBox = 'inbox' | 'outbox';

/** Which list of faxes is shown. Sending one turns to the outbox. */
export const useFaxBox = workStore<{ box: FaxBox }>(() => ({ box: 'inbox' }));
