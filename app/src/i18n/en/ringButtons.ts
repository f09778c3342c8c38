/** In a file of their own, since the service worker shows them too, and has no i18next. */
export const ringButtons = { accept: 'Accept', decline: 'Decline' } as const;
