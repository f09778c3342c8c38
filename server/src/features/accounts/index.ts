export { type Accounts, createAccounts } from './accounts';
export { audit } from './audit';
export { serveAccounts } from './http/routes';
export type { Removal } from './people';
