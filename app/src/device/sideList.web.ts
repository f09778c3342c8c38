/** A covered screen has no layout, so a list that dropped its distant rows would come back blank. */
export const sideListProps: object = { disableVirtualization: true };
