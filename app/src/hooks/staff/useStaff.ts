import { type MainNumberChanges, type Person, type PersonChanges, routes, type Succession } from '@bpc/protocol';
import { useQueryClient } from '@tanstack/react-query';
import { applyOrganisation } from '@/sync/organisation';
import { applyPerson } from '@/sync/people';
import { useApi } from '../session/useWorkspace';

export type Removal = 'deactivated' | 'deleted';

interface Staff {
  update: (id: string, body: PersonChanges) => Promise<void>;
  remove: (id: string, how: Removal, body: Succession) => Promise<void>;
  reactivate: (id: string) => Promise<void>;
  setMainNumber: (body: MainNumberChanges) => Promise<void>;
}

/** An administrator's changes to people and numbers. Each shows in every list once it is saved. */
export function useStaff(): Staff {
  const api = useApi();
  const queries = useQueryClient();
  const show = (person: Person): void => applyPerson(queries, person);
  return {
    update: (id, body) => api.call(routes.updatePerson, { params: { id }, body }).then(show),
    remove: (id, how, body) =>
      api.call(how === 'deleted' ? routes.deletePerson : routes.deactivatePerson, { params: { id }, body }).then(show),
    reactivate: (id) => api.call(routes.reactivatePerson, { params: { id } }).then(show),
    setMainNumber: async (body) => applyOrganisation(queries, await api.call(routes.setMainNumber, { body })),
  };
}
