export const servingOrigin: string | undefined = window.location.origin;
