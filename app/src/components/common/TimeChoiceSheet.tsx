import type { ReactElement, ReactNode } from 'react';
import { Sheet } from './Sheet';
import { TimeChoices, type TimeChoicesProps } from './TimeChoices';

interface TimeChoiceSheetProps extends TimeChoicesProps {
  visible: boolean;
  title: string;
  /** Also called just before `onPick`. */
  onClose: () => void;
  /** Further rows, such as one that clears the time. */
  children?: ReactNode;
}

/** Asks when. */
export function TimeChoiceSheet({ choices, onPick, children, ...sheet }: TimeChoiceSheetProps): ReactElement {
  const pick = (at: string): void => {
    sheet.onClose();
    onPick(at);
  };
  return (
    <Sheet {...sheet}>
      <TimeChoices choices={choices} onPick={pick} />
      {children}
    </Sheet>
  );
}
