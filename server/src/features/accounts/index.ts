export { type Accounts, createAccounts } from './accounts';
export { serveAccounts } from './http/routes';
