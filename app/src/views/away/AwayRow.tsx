import type { AwayItem } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { AwayCallRow } from './AwayCallRow';
import { AwayMessageRow } from './AwayMessageRow';

interface AwayRowProps {
  item: AwayItem;
}

/** The row for each type of item. */
export function AwayRow({ item }: AwayRowProps): ReactElement {
  switch (item.type) {
    case 'message':
      return <AwayMessageRow item={item} />;
    case 'call':
      return <AwayCallRow item={item} />;
  }
}
