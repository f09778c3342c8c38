// Browsers have their own Back gesture, so the gesture library stays out of their bundle.
export { Fragment as GestureRoot } from 'react';
