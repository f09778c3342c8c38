export type { Carrier, LineProgress } from './carrier';
export { SimulatedCarrier } from './simulatedCarrier';
