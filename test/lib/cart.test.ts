import { buildRepeatedLines, getCoveringBanknotes } from '@/lib/cart';
import { buildLine } from '@test/factories/cart';
import { buildCategory, buildItem } from '@test/factories/catalogue';
import { buildOrderLine } from '@test/factories/order';

describe('buildRepeatedLines', () => {
  test('keeps the quantity and the note of an unchanged item', () => {
    const revision = buildRepeatedLines(
      [buildOrderLine({ note: 'Sliced' })],
      [buildCategory()],
      20,
    );

    expect(revision).toEqual({ lines: [buildLine({ note: 'Sliced' })], changes: [] });
  });

  test('reports a new price', () => {
    const category = buildCategory({ items: [buildItem({ priceCents: 500 })] });

    const { changes } = buildRepeatedLines([buildOrderLine()], [category], 20);

    expect(changes).toEqual([
      {
        kind: 'repriced',
        itemId: 'item-1',
        name: 'Pain de campagne',
        previousPriceCents: 450,
        priceCents: 500,
      },
    ]);
  });

  test.each([
    ['sold out', [buildItem({ available: false })]],
    ['deleted', []],
  ])('removes and reports an item that is %s', (_state, items) => {
    const revision = buildRepeatedLines([buildOrderLine()], [buildCategory({ items })], 20);

    expect(revision).toEqual({
      lines: [],
      changes: [{ kind: 'removed', itemId: 'item-1', name: 'Pain de campagne' }],
    });
  });

  test('merges two lines of one item, up to the maximum quantity', () => {
    const orderLines = [buildOrderLine({ qty: 15 }), buildOrderLine({ qty: 10 })];

    expect(buildRepeatedLines(orderLines, [buildCategory()], 20).lines).toEqual([
      buildLine({ qty: 20 }),
    ]);
  });
});

test.each([
  [710, [1000, 2000, 5000]],
  [1000, [2000, 5000, 10_000]],
  [25_000, []],
])('a total of %i cents is covered by the notes %j', (totalCents, expectedNotes) => {
  expect(getCoveringBanknotes(totalCents)).toEqual(expectedNotes);
});
