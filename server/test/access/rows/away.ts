import { routes } from '@bpc/protocol';
import { ownDataOnly, type Row } from '../table';

export const rows: Row[] = [
  { route: routes.getAway, verdicts: ownDataOnly },
  { route: routes.dismissAway, input: () => ({ body: { until: '2027-01-05T09:00:00.000Z' } }), verdicts: ownDataOnly },
];
