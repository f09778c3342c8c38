export type { Carrier, LineProgress } from './carrier';
export type { FaxLine, FaxProgress, IncomingFax } from './faxLine';
export { SimulatedFaxLine } from './simulatedFaxLine';
export { SimulatedCarrier } from './simulatedCarrier';
export { SimulatedTexts } from './simulatedTexts';
export type { IncomingText, TextCarrier, TextProgress } from './textCarrier';
