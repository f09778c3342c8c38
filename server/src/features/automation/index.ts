export { type Automation, createAutomation } from './automation';
export { serveAutomation } from './routes';
