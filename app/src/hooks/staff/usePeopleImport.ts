import { limits, type PeopleImport, routes } from '@bpc/protocol';
import { useQueryClient } from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';
import { type FileImport, useFileImport } from '../files/useFileImport';
import { useApi } from '../session/useWorkspace';

export const importMegabytes = limits.importBytes / 2 ** 20;

export function usePeopleImport(): FileImport<PeopleImport> {
  const api = useApi();
  const queries = useQueryClient();
  return useFileImport(importMegabytes, (body, preview) =>
    api
      .call(routes.importPeople, { query: { preview: String(preview) }, body })
      .finally(() => void queries.invalidateQueries({ queryKey: keyOf(routes.listPeople) })),
  );
}
