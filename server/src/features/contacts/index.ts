export { type Contacts, createContacts } from './contacts';
export type { ContactEntry } from './directory';
export { serveContactFiles } from './files/routes';
export { serveContacts } from './routes';
export type { ContactSource } from './rows';
