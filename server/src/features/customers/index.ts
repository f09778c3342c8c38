export { createCustomers, type Customers } from './customers';
export { serveCustomers } from './routes';
