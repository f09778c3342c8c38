import { workStore } from './workStore';

export interface Question {
  title: string;
  message?: string;
  /** The verb on the button that agrees, such as "Leave". */
  confirmLabel: string;
  destructive?: boolean;
}

interface ConfirmState {
  question?: Question;
  answer?: (agreed: boolean) => void;
}

export const useConfirmStore = workStore<ConfirmState>(() => ({}));

/** Asks in a dialog, and resolves to whether the person agreed. */
export function confirm(question: Question): Promise<boolean> {
  useConfirmStore.getState().answer?.(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      useConfirmStore.setState({ question: undefined, answer: undefined });
      resolve(agreed);
    };
    useConfirmStore.setState({ question, answer });
  });
}
