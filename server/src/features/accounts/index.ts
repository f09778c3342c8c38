export { type Accounts, createAccounts } from './accounts';
export { audit } from './audit';
export { DownloadTickets } from './downloadTickets';
export { refreshCookie } from './http/cookies';
export { serveAccounts } from './http/routes';
export type { Removal } from './people';
export type { Claim } from './reconfirmation';
