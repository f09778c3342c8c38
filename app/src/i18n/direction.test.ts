import { t } from 'i18next';
import { expect, test } from 'vitest';
import { joinFacts, joinNames, runsRightToLeft, setApart } from './direction';
import { startTranslations } from './index';

test('text that runs left to right is left alone', () => {
  expect(joinFacts(['Zoë 李', false, '', '+1 202 555 0143'])).toBe('Zoë 李 · +1 202 555 0143');
});

test('a name that runs right to left is fenced off in lists and in sentences', () => {
  startTranslations();
  expect(joinNames(['דנה', 'ليلى', 'Ben'])).toBe('\u2068דנה\u2069, \u2068ليلى\u2069, Ben');
  expect(t('chat:lastTwo', { first: 'דנה', last: '3 <vans>' })).toBe('\u2068דנה\u2069 and 3 <vans>');
});

test('an override in a name turns nothing around', () => {
  expect(setApart('photo\u202Egpj.exe')).toBe('\u2068photogpj.exe\u2069');
});

test.each([
  ['3 ארגזים for Ben', true],
  ['«مرحبا»', true],
  ['١٢ boxes for דנה', false],
  ['\u2068@Ben\u2069 שלום', true],
  ['12:30', false],
])('the first letter of "%s" decides its direction', (text, expected) => {
  expect(runsRightToLeft(text)).toBe(expected);
});
