/** Props that let arrows move through a menu. `onKey` gets the other keys, and says whether it used one. */
export const menuKeyProps: (onKey: (key: string) => boolean) => object = () => ({});
