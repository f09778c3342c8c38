export { createHours, type Hours } from './hours';
export { serveHours } from './routes';
