import { array, assert, integer, property, record } from 'fast-check';

import { getPageItems, upsertPageItem } from './paging';

const compareItems = (first, second) => first.rank - second.rank || first.id - second.id;

test('any order of upserts leaves the latest copy of each item once, sorted', () => {
  const updates = array(
    record({ id: integer({ min: 0, max: 8 }), rank: integer({ min: 0, max: 8 }) }),
  );
  const staysSorted = property(updates, (items) => {
    const initialItems = [1, 2, 3, 4].map((id) => ({ id, rank: id }));
    const data = {
      pages: [
        { items: initialItems.slice(0, 2), nextCursor: 'next' },
        { items: initialItems.slice(2), nextCursor: null },
      ],
    };
    const latestCopies = new Map([...initialItems, ...items].map((item) => [item.id, item]));

    items.forEach((item) => upsertPageItem(data, item, compareItems));

    expect(data.pages.flatMap((page) => page.items)).toEqual(
      [...latestCopies.values()].sort(compareItems),
    );
  });

  assert(staysSorted, { seed: 1 });
});

test('an item that two pages hold is listed once', () => {
  const pages = [{ items: [{ id: 1 }, { id: 2 }] }, { items: [{ id: 2 }, { id: 3 }] }];

  expect(getPageItems({ pages })).toEqual([{ id: 1 }, { id: 2 }, { id: 3 }]);
});
