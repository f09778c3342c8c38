import type { Platform } from '../../platform/platform';
import type { Signal } from '../../platform/signal';
import type { Accounts } from '../accounts';
import { Directory } from './directory';
import { ContactExporter } from './files/exporter';
import { ContactImporter } from './files/importer';
import { Lookup } from './lookup';
import { createRenamedSignal, type Renaming } from './renaming';
import { ContactSearch } from './search';
import { SpamList } from './spamList';
import { WorkContacts } from './workContacts';

export interface Contacts {
  renamed: Signal<Renaming>;
  directory: Directory;
  lookup: Lookup;
  search: ContactSearch;
  work: WorkContacts;
  spam: SpamList;
  importer: ContactImporter;
  exporter: ContactExporter;
}

export function createContacts(platform: Platform, accounts: Accounts): Contacts {
  const renamed = createRenamedSignal(platform, accounts);
  const directory = new Directory(accounts, renamed);
  return {
    renamed,
    directory,
    lookup: new Lookup(platform, accounts),
    search: new ContactSearch(accounts),
    work: new WorkContacts(platform, accounts, directory),
    importer: new ContactImporter(platform, accounts, directory),
    exporter: new ContactExporter(platform, accounts),
    spam: new SpamList(platform, accounts, renamed),
  };
}
