export { Recordings } from './recordings';
