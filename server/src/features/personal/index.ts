export { createPersonal, type Personal } from './personal';
export { servePersonal } from './routes';
