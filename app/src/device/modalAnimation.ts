export const modalAnimation: 'fade' | 'none' = 'fade';
