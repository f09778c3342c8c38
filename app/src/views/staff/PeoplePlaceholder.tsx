import type { ReactElement } from 'react';
import { usePeopleRequest } from '@/hooks/session/usePeople';
import { ListPlaceholder } from '../shell/ListPlaceholder';

interface PeoplePlaceholderProps {
  /** For when the people have loaded, and there is still nobody to show. */
  message: string;
}

/** Stands where people would be. */
export function PeoplePlaceholder({ message }: PeoplePlaceholderProps): ReactElement {
  return <ListPlaceholder request={usePeopleRequest()} message={message} />;
}
