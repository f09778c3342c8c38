import { createContext, use } from 'react';

/** Whether the keyboard is on this row. */
export const RowFocusContext = createContext(true);

/** Opens this row's menu, for a control that covers the row and so takes its long press. */
export const RowMenuContext = createContext<(() => void) | undefined>(undefined);

/** For the controls inside a message. Tab reaches them only from their own row, so a timeline is one stop. */
export const useRowTabIndex = (): 0 | -1 => (use(RowFocusContext) ? 0 : -1);
