import type { AwayItem } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { AwayCallRow } from './AwayCallRow';
import { AwayFaxRow } from './AwayFaxRow';
import { AwayMessageRow } from './AwayMessageRow';
import { AwayTextRow } from './AwayTextRow';
import { AwayTaskRow } from './AwayTaskRow';

interface AwayRowProps {
  item: AwayItem;
}

/** The row for each type of item. */
export function AwayRow({ item }: AwayRowProps): ReactElement {
  switch (item.type) {
    case 'message':
      return <AwayMessageRow item={item} />;
    case 'text':
      return <AwayTextRow item={item} />;
    case 'task':
      return <AwayTaskRow item={item} />;
    case 'fax':
      return <AwayFaxRow item={item} />;
    case 'call':
      return <AwayCallRow item={item} />;
  }
}
