import type { Contact } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { searchContacts } from './contactSearch';

const contacts = [
  { name: 'Jörg Müller', company: 'Harbour Bakery', numbers: [{ number: '+12025550143' }] },
  { name: '王小明', company: null, numbers: [{ number: '+12025550148' }] },
] as Contact[];

test.for([
  [' ', ['Jörg Müller', '王小明']],
  ['mul harb', ['Jörg Müller']],
  ['小明', ['王小明']],
  ['2025550143', ['Jörg Müller']],
  ['0148', ['王小明']],
  ['arbour', []],
  ['%', []],
] as const)('“%s” finds %j', ([typed, names]) => {
  expect(searchContacts(contacts, typed, 'US').map(({ name }) => name)).toEqual(names);
});
