/** Props that let a mouse wheel zoom a view. A phone has fingers alone. */
export const wheelZoomProps: (zoomBy: (factor: number) => void) => object = () => ({});

/** Keeps the system's own panning and pinching off a view. */
export const ownGestures: object = {};
