/** Props for a paged list that stands under a text field, and that people leave and come back to. */
export const resultListProps: object = { keyboardDismissMode: 'on-drag' };
