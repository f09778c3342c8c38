import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SimulatedNote } from '@/components/lines/SimulatedNote';
import { TextThreadRow } from '@/components/texts/TextThreadRow';
import { useToday } from '@/hooks/conversations/useToday';
import { useEngine } from '@/hooks/session/useWorkspace';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { useTextThreads } from '@/hooks/texts/useTextPages';
import { PagedList } from '../shell/PagedList';
import { DraftThreadRow } from './DraftThreadRow';

interface TextListViewProps {
  open?: Route<string>;
}

/** My threads, newest first, under the drafts that have none yet. */
export function TextListView({ open }: TextListViewProps): ReactElement {
  const { t } = useTranslation(['texts', 'lines']);

  const goTo = useGoTo();
  const today = useToday();
  const request = useTextThreads();
  const threads = request.data ?? [];
  const drafts = useStore(useEngine().textDrafts.store);
  const begun = [...drafts].flatMap(([party, { body }]) =>
    body.trim() && !threads.some((thread) => thread.with === party) ? party : [],
  );
  const openWith = open?.params && 'with' in open.params ? open.params.with : undefined;
  const rowOf = (party: string): { today: number; current: boolean; onOpen: () => void } => ({
    today,
    current: party === openWith,
    onOpen: () => goTo('TextThread', { with: party }),
  });
  const empty = { icon: 'chatbox-outline', message: t('lines:none.sms'), detail: t('emptyDetail') } as const;
  return (
    <PagedList
      request={request}
      keyExtractor={(thread) => thread.with}
      renderItem={({ item }) => <TextThreadRow thread={item} {...rowOf(item.with)} />}
      ListHeaderComponent={
        <>
          {threads.some(({ last }) => last.simulated) && <SimulatedNote />}
          {begun.map((party) => (
            <DraftThreadRow key={party} party={party} {...rowOf(party)} />
          ))}
        </>
      }
      moreLabel={t('older')}
      empty={begun.length > 0 && request.data ? undefined : empty}
    />
  );
}
