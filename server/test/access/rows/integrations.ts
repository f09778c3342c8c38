import { routes } from '@bpc/protocol';
import { ownDataOnly, type Row } from '../table';

export const rows: Row[] = [{ route: routes.listIntegrations, verdicts: ownDataOnly }];
