import { expect, test } from 'vitest';
import { mergeDrafts } from './contactDraft';

const [desk, mobile, home, shop] = ['1', '2', '3', '4'].map((digit) => ({
  number: `+1 202 555 014${digit}`,
  label: '',
}));
const base = { name: 'Sam Lee', company: 'Harbour', title: '', email: '', numbers: [desk, mobile] };

test('edits of different fields and numbers are all kept', () => {
  const mine = { ...base, title: 'Owner', numbers: [mobile, home] };
  const theirs = { ...base, company: '', numbers: [desk, { ...mobile, label: 'Mobile' }, shop] };
  expect(mergeDrafts(base, mine, theirs)).toEqual({
    merged: { ...base, title: 'Owner', company: '', numbers: [home, { ...mobile, label: 'Mobile' }, shop] },
    clashes: [],
  });
});

test('a field that both changed is named, unless they agree', () => {
  const mine = { ...base, name: 'Samuel Lee', title: 'Owner', numbers: [desk, mobile, home] };
  const theirs = { ...mine, name: 'Sam Li' };
  expect(mergeDrafts(base, mine, theirs)).toEqual({ merged: mine, clashes: ['name'] });
});
