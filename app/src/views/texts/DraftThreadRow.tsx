import type { ReactElement } from 'react';
import { TextThreadRow } from '@/components/texts/TextThreadRow';
import { useTextLine } from '@/hooks/texts/useTextLine';

interface DraftThreadRowProps {
  party: string;
  today: number;
  current: boolean;
  onOpen: () => void;
}

/** Someone to whom I have written but sent nothing, so the server has no thread that would lead back to it. */
export function DraftThreadRow({ party, ...row }: DraftThreadRowProps): ReactElement {
  return <TextThreadRow thread={useTextLine(party)} {...row} />;
}
