import { type ColumnRole, type ContactImport, limits, routes } from '@bpc/protocol';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { keyOf } from '@/api/queryKeys';
import { type FileImport, useFileImport } from '../files/useFileImport';
import { useApi, useEngine } from '../session/useWorkspace';

export const contactFileMegabytes = limits.contactFileBytes / 2 ** 20;

/** `percent` is undefined until the server has checked the whole file and begins to save. */
export function useContactImport(): FileImport<ContactImport, ColumnRole[]> & { percent?: number } {
  const api = useApi();
  const queries = useQueryClient();
  const { link } = useEngine();
  const [percent, setPercent] = useState<number>();
  const importing = useFileImport(contactFileMegabytes, async (body, preview, roles?: ColumnRole[]) => {
    const stopListening = link.on('contacts:importing', ({ part }) => setPercent(Math.round(part * 100)));
    try {
      const query = { preview: String(preview), columns: roles?.map((role) => (role === 'none' ? '' : role)).join() };
      return await api.call(routes.importContacts, { query, body });
    } finally {
      stopListening();
      setPercent(undefined);
      if (!preview) void queries.invalidateQueries({ queryKey: keyOf(routes.listContacts) });
    }
  });
  return { ...importing, percent };
}
