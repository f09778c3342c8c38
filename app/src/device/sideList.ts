/** Props for a list that stands under a text field, and that people leave and come back to. */
export const sideListProps: object = { keyboardDismissMode: 'on-drag' };
