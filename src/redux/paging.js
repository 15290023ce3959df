import { current, isDraft } from '@reduxjs/toolkit';

/** The `infiniteQueryOptions` of a `{items, nextCursor}` list. Send `pageParam` as `cursor`. */
export const cursorPaging = {
  initialPageParam: null,
  getNextPageParam: (lastPage) => lastPage.nextCursor ?? undefined,
};

/** The `transformResponse` of a list that the server sends in one page. */
export function getListItems(list) {
  return list.items;
}

/** The items of all pages. An item that moved between two page requests is listed once. */
export function getPageItems({ pages }) {
  const itemsById = new Map();
  pages.flatMap(getListItems).forEach((item) => {
    if (!itemsById.has(item.id)) {
      itemsById.set(item.id, item);
    }
  });
  return [...itemsById.values()];
}

// Searching through an Immer draft would create a proxy for each item.
function readPages(data) {
  return (isDraft(data) ? current(data) : data).pages;
}

/** A read-only copy of the item with `id` in the data of an infinite query. */
export function findPageItem(data, id) {
  return readPages(data)
    .flatMap(getListItems)
    .find((item) => item.id === id);
}

function splicePageItem(data, id, replacements) {
  readPages(data).forEach(({ items }, pageIndex) => {
    const index = items.findIndex((item) => item.id === id);
    if (index !== -1) {
      data.pages[pageIndex].items.splice(index, 1, ...replacements);
    }
  });
}

/** Removes the item with `id` from the Immer draft of an infinite query. */
export function removePageItem(data, id) {
  splicePageItem(data, id, []);
}

/** Replaces the listed copy of `item`, if there is one, without moving it. */
export function replacePageItem(data, item) {
  splicePageItem(data, item.id, [item]);
}

/**
 * Puts `item` at its position by `compareItems` in the Immer draft of an infinite query. An item
 * that sorts after the loaded pages is left for the page that will bring it.
 */
export function upsertPageItem(data, item, compareItems) {
  const lastItem = readPages(data).flatMap(getListItems).at(-1);
  const hasNextPage = Boolean(data.pages.at(-1).nextCursor);
  removePageItem(data, item.id);
  if (hasNextPage && lastItem && compareItems(item, lastItem) > 0) {
    return;
  }
  const pages = readPages(data);
  const sortsAfterItem = (other) => compareItems(item, other) < 0;
  const pageIndex = pages.findIndex(({ items }) => items.some(sortsAfterItem));
  if (pageIndex === -1) {
    data.pages.at(-1).items.push(item);
  } else {
    data.pages[pageIndex].items.splice(pages[pageIndex].items.findIndex(sortsAfterItem), 0, item);
  }
}
