import { routes } from '@bpc/protocol';
import { membersOnly, ownDataOnly, type Row } from '../table';

export const rows: Row[] = [
  {
    route: routes.sendFax,
    input: ({ file }) => ({ body: { to: '+12025550166', attachmentId: file.id } }),
    verdicts: membersOnly,
    // The file is not a PDF.
    ownerIsRefused: true,
  },
  { route: routes.listFaxes, verdicts: ownDataOnly },
  { route: routes.summariseFaxes, verdicts: ownDataOnly },
  ...[routes.getFax, routes.retryFax, routes.markFaxSeen, routes.deleteFax].map((route): Row => ({
    route,
    input: ({ fax }) => ({ params: fax }),
    verdicts: membersOnly,
  })),
];
