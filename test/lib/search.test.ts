import { createSearchMatcher } from '@/lib/search';

test.each([
  ['epicerie', 'Épicerie du Canal'],
  ['BOEUF', 'Bœuf séché'],
  ["d'aligre", 'Le Panier d’Aligre'],
  ['noix pain', 'Pain aux noix'],
  ['  ', 'Baguette'],
])('"%s" matches "%s"', (query, text) => {
  expect(createSearchMatcher(query)(text)).toBe(true);
});

test('requires every word of the query', () => {
  expect(createSearchMatcher('pain seigle')('Pain aux noix')).toBe(false);
});
