import { expect, test } from 'vitest';
import { numberOfTelLink } from './telLink';

test.for([
  ['tel:+1-202-555-0143', '+1-202-555-0143'],
  ['TEL://+12025550143/', '+12025550143'],
  ['tel:%2B1%20202%20555%200143', '+1 202 555 0143'],
  ['tel:+12025550143;ext=12', '+12025550143 x12'],
  ['tel:2025550143,,12', '2025550143 x12'],
  ['tel:555-0143;phone-context=+1-202', '+1-202555-0143'],
  ['tel:7042;phone-context=example.com', '7042'],
  ['tel:100%', '100%'],
] as const)('%s is %s', ([link, number]) => expect(numberOfTelLink(link)).toBe(number));
