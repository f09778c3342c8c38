import { everyone, membersOnly, type Row } from '../table';

export const rows: Row[] = [
  ...['/health', '/openapi.json', '/', '/app', '/app/*'].map((path): Row => ({
    route: { method: 'GET', path },
    verdicts: everyone('harmless'),
  })),
  // Even with the owner's token in hand, a socket cannot become someone else's.
  { event: 'auth:renew', payload: ({ owner }) => ({ token: owner.tokens.accessToken }), verdicts: membersOnly },
];
