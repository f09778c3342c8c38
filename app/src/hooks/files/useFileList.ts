import { filesOf, type Message, routes, type SharedFile } from '@bpc/protocol';
import { useInfiniteQuery, type UseInfiniteQueryResult, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { keyOf } from '@/api/queryKeys';
import { useApi, useEngine } from '../session/useWorkspace';

export interface ListedFile {
  file: SharedFile;
  message: Message;
}

const keyFor = (id: string): unknown[] => keyOf(routes.listFiles, { params: { id } });

/** A file that was quoted again is listed once, at the message that first brought it. */
function listed(messages: Message[]): ListedFile[] {
  const all = messages.flatMap((message) => filesOf(message).map((file) => ({ file, message })));
  const earliest = new Map(all.map((item) => [item.file.id, item]));
  return all.filter((item) => earliest.get(item.file.id) === item);
}

/** A conversation's files, newest first. Deletions reach it as they reach every cached answer. */
export function useFileList(id: string): UseInfiniteQueryResult<ListedFile[]> {
  const api = useApi();
  const queries = useQueryClient();
  const { link } = useEngine();
  useEffect(
    () =>
      link.on('message:new', (messages) => {
        if (!messages.some((message) => message.conversationId === id && filesOf(message).length > 0)) return;
        const filter = { queryKey: keyFor(id) };
        void queries.cancelQueries(filter).then(() => queries.invalidateQueries(filter));
      }),
    [link, queries, id],
  );
  return useInfiniteQuery({
    queryKey: keyFor(id),
    queryFn: ({ pageParam }) => api.call(routes.listFiles, { params: { id }, query: { before: pageParam } }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ items, more }) => (more ? items.at(-1)?.seq : undefined),
    select: ({ pages }) => listed(pages.flatMap(({ items }) => items)),
    gcTime: 0,
  });
}
