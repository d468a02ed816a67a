import { getItemIllustration } from '@/lib/itemIllustration';

test.each([
  ['Pain au chocolat', 'croissant'],
  ['Tarte aux pommes', 'pie'],
  ['Pommes de terre Charlotte', 'potato'],
  ['Œufs fermiers', 'egg'],
  ['Smoked salmon', 'fish'],
])('illustrates "%s" with %s', (name, expectedIllustration) => {
  expect(getItemIllustration(name, '', 'other')).toBe(expectedIllustration);
});

test("uses the category's name when the item's has no keyword", () => {
  expect(getItemIllustration('Saint-Nectaire', 'Fromages', 'grocery')).toBe('cheese-wedge');
});

test('uses the trade when neither name has a keyword', () => {
  expect(getItemIllustration('Spécialité', 'Divers', 'florist')).toBe('bouquet');
});

test('uses a shop front for an unknown trade', () => {
  expect(getItemIllustration('Spécialité', 'Divers', 'constructor')).toBe('shopping-bags');
});
