export type { Carrier, LineProgress } from './carrier';
export { SimulatedCarrier } from './simulatedCarrier';
export { SimulatedTexts } from './simulatedTexts';
export type { IncomingText, TextCarrier, TextProgress } from './textCarrier';
