import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from './files';

const mockStoredUris = new Set();

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('./filePickers', () => ({}));
jest.mock('expo-file-system', () => {
  class Entry {
    static downloadFileAsync = jest.fn();
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
      this.extension = /\.\w+$/.exec(this.uri)?.[0] ?? '';
      this.exists = mockStoredUris.has(this.uri);
    }
    create() {}
    async copy(destination) {
      mockStoredUris.add(destination.uri);
    }
    delete() {
      if (!mockStoredUris.delete(this.uri)) {
        throw new Error(`${this.uri} does not exist`);
      }
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

const photo = { uri: 'file:///cache/photo.jpg', name: 'sofa.jpg', mime: 'image/jpeg' };

beforeEach(() => {
  mockStoredUris.clear();
  Paths.document = 'file:///documents';
});

test('persistFile copies a file into the document directory', async () => {
  const persistedFile = await files.persistFile(photo);

  expect(persistedFile).toMatchObject({ uri: 'file:///documents/uuid.jpg', name: 'sofa.jpg' });
  expect([...mockStoredUris]).toEqual([persistedFile.uri]);
});

test('a kept file is uploaded from where the document directory is now', async () => {
  const persistedFile = await files.persistFile(photo);
  const formData = { append: jest.fn() };
  Paths.document = 'file:///moved';

  await files.appendToFormData(formData, 'file', persistedFile);

  expect(formData.append).toHaveBeenCalledWith('file', {
    uri: 'file:///moved/uuid.jpg',
    name: 'sofa.jpg',
    type: 'image/jpeg',
  });
});

test('removeFile can be repeated', async () => {
  const persistedFile = await files.persistFile(photo);

  await files.removeFile(persistedFile);
  await files.removeFile(persistedFile);

  expect(mockStoredUris.size).toBe(0);
});

test('a customer’s file name cannot leave the download directory', async () => {
  await files.shareUrl({
    url: 'https://karwan.test/files/1',
    name: '../نرخ.pdf',
    mime: 'application/pdf',
  });

  const expectedUri = 'file:///cache/uuid/_._نرخ.pdf';
  expect(File.downloadFileAsync.mock.lastCall[1].uri).toBe(expectedUri);
  expect(shareAsync).toHaveBeenCalledWith(expectedUri, { mimeType: 'application/pdf' });
});
