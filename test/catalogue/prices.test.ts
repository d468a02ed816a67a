import { formatPriceInput, parsePriceCents } from '@/lib/prices';

test.each([
  ['3,8', 380],
  ['3.80', 380],
  ['3,80 €', 380],
  ['€3.80', 380],
  ['3€80', 380],
  ['4,35', 435],
  ['12', 1200],
  [',5', 50],
  ['1\u202F234,50', 123450],
])('reads %p as %d cents', (text, expectedCents) => {
  expect(parsePriceCents(text)).toBe(expectedCents);
});

test.each(['1,234', '-2', '', '€', ',', '3 80', '1,2,3', '1e3'])('refuses %p', (text) => {
  expect(parsePriceCents(text)).toBeNull();
});

test.each(['en-GB', 'fr-FR'])('reads back a price formatted for %s', (locale) => {
  expect(parsePriceCents(formatPriceInput(123450, locale))).toBe(123450);
});
