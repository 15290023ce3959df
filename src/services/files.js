import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { pickDocument, pickMedia, resizeImage } from './filePickers';

/** @typedef {import('./filePickers').LocalFile} LocalFile */

// iOS moves the document directory when the app is updated, so a persisted file is found by name.
function openFile(file) {
  return file.persistedName ? new File(Paths.document, file.persistedName) : new File(file.uri);
}

function toSafeFileName(name) {
  return name.replace(/[^\p{L}\p{N}._ -]|^\./gu, '_');
}

export const files = {
  pickMedia,
  pickDocument,

  /** @returns {Promise<LocalFile>} A JPEG, well under 5 MB with the default options. */
  async compressImage(file, options) {
    const image = await resizeImage(file, options);
    return { ...image, size: openFile(image).size };
  },

  /** Copies `file` out of the cache directory, which the system may empty at any time. */
  async persistFile(file) {
    const source = openFile(file);
    const persistedName = `${randomUUID()}${source.extension}`;
    const copy = new File(Paths.document, persistedName);
    await source.copy(copy);
    return { ...file, uri: copy.uri, persistedName };
  },

  async removeFile(file) {
    const handle = openFile(file);
    if (handle.exists) {
      handle.delete();
    }
  },

  async appendToFormData(formData, fieldName, file) {
    formData.append(fieldName, { uri: openFile(file).uri, name: file.name, type: file.mime });
  },

  /** Downloads `url` as a file called `name` and opens the system share sheet for it. */
  async shareUrl({ url, name, mime }) {
    const directory = new Directory(Paths.cache, randomUUID());
    directory.create();
    const destination = new File(directory, toSafeFileName(name));
    await File.downloadFileAsync(url, destination);
    await shareAsync(destination.uri, { mimeType: mime });
  },
};
