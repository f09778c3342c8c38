import { routes } from '@bpc/protocol';
import type { Api } from '../../platform/http/api';
import type { Search } from './search';

export { Search } from './search';

export function serveSearch(search: Search, api: Api): void {
  api.on(routes.search, ({ caller, query }) => search.find(caller, query));
}
