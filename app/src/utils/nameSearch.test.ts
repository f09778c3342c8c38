import { expect, test } from 'vitest';
import { nameSearch } from './nameSearch';

const names = [
  'Zoë Müller',
  'José Álvarez',
  'Job 2041',
  'Job 2047',
  'Harbour Bakery fit-out',
  '李明',
  'C++',
  '🚚 Vans',
];
const search = nameSearch(names, (name) => name);

test.each([
  ['zoe', ['Zoë Müller']],
  ['ALVAREZ', ['José Álvarez']],
  ['muller zoe', ['Zoë Müller']],
  ['harbor', ['Harbour Bakery fit-out']],
  ['2041', ['Job 2041']],
  ['job 2047', ['Job 2047']],
  ['job 204', ['Job 2041', 'Job 2047']],
  ['job 2042', []],
  ['明', ['李明']],
  ['c++', ['C++']],
  ['🚚', ['🚚 Vans']],
  ['.*', []],
  ['  ', names],
])('%j finds %j', (query, found) => {
  expect(search(query)).toEqual(found);
});
