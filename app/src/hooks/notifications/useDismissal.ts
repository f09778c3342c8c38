import { useQuery, useQueryClient } from '@tanstack/react-query';
import { storage } from '@/device/storage';

/** Whether a banner has been closed on this device, and a way to close it. It counts as closed until that is known. */
export function useDismissal(name: string): [boolean, () => void] {
  const queries = useQueryClient();
  const key = `dismissed/${name}`;
  const { data = true } = useQuery({
    queryKey: [key],
    queryFn: async () => (await storage.get<boolean>(key)) ?? false,
  });
  function dismiss(): void {
    queries.setQueryData([key], true);
    storage.set(key, true).catch(() => {});
  }
  return [data, dismiss];
}
