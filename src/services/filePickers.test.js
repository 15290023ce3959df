import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { pickDocument, pickMedia, resizeImage } from './filePickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const CANCELED = { canceled: true, assets: null };

test('a cancelled picker returns nothing', async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELED);
  getDocumentAsync.mockResolvedValue(CANCELED);

  expect([await pickMedia(), await pickDocument()]).toEqual([[], null]);
});

test('a photo without a file name is named after its URI', async () => {
  const asset = { uri: 'file:///cache/1.jpg', fileName: null, mimeType: 'image/jpeg', fileSize: 9 };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await pickMedia()).toEqual([
    { uri: asset.uri, name: '1.jpg', mime: 'image/jpeg', size: 9 },
  ]);
});

test.each([
  [4000, 3000, [[{ width: 2048 }]]],
  [3000, 4000, [[{ height: 2048 }]]],
  [800, 600, []],
])(
  'an image of %i by %i becomes a JPEG through the resizes %j',
  async (width, height, expectedCalls) => {
    const image = { width, height, saveAsync: async () => ({ uri: 'file:///cache/out.jpg' }) };
    const context = { renderAsync: async () => image, resize: jest.fn(() => context) };
    ImageManipulator.manipulate.mockReturnValue(context);

    const result = await resizeImage({ uri: 'file:///cache/in.heic', name: 'card.heic' });

    expect(context.resize.mock.calls).toEqual(expectedCalls);
    expect(result).toMatchObject({ name: 'card.jpg', mime: 'image/jpeg' });
  },
);
