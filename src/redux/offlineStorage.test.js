import { createFakeStorage } from '../../test/fakeServices';
import { createOfflineStorage, MAX_TOTAL_BYTES } from './offlineStorage';

function createTestStorage() {
  const storage = createFakeStorage();
  const offlineStorage = createOfflineStorage(storage);
  const writeEntry = (key, data, options) =>
    offlineStorage.writeEntry({ key, data, group: 'threads', maxEntries: 50, ...options });
  return { storage, writeEntry, readEntry: offlineStorage.readEntry };
}

test('drops the last pages of an entry that is too large, counting bytes and not characters', async () => {
  const { writeEntry, readEntry } = createTestStorage();
  const page = { items: ['ა'.repeat(250_000)] };

  await writeEntry('thread', { pages: [page, page, page], pageParams: [null, 'b', 'c'] });

  expect((await readEntry('thread')).pageParams).toEqual([null]);
});

test('keeps the most recent entries of a group', async () => {
  const { writeEntry, readEntry } = createTestStorage();

  for (const key of ['a', 'b', 'a', 'c']) {
    await writeEntry(key, key, { maxEntries: 2 });
  }

  expect(await Promise.all(['a', 'b', 'c'].map(readEntry))).toEqual(['a', undefined, 'c']);
});

test('stays within the total limit by evicting threads and not the inbox', async () => {
  const { storage, writeEntry, readEntry } = createTestStorage();
  await writeEntry('inbox', ['row'], { group: 'lists' });

  for (let threadIndex = 0; threadIndex < 10; threadIndex += 1) {
    await writeEntry(`thread${threadIndex}`, 'x'.repeat(900_000));
  }

  expect([...storage.values.values()].join('').length).toBeLessThan(MAX_TOTAL_BYTES);
  expect(await readEntry('inbox')).toEqual(['row']);
});

test('a damaged entry is a miss', async () => {
  const { storage, readEntry } = createTestStorage();
  await storage.setItem('cache:thread', '{"pages": [');

  expect(await readEntry('thread')).toBeUndefined();
});
