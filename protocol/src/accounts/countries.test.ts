import { getCountries } from 'libphonenumber-js/min';
import { expect, test } from 'vitest';
import { countryCodes } from './countries';

test('the countries are those whose numbers can be read', () => {
  expect(countryCodes.toSorted()).toEqual(getCountries().toSorted());
});
