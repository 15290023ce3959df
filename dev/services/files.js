import { pickDocument, pickMedia, resizeImage } from '../../src/services/filePickers';

const CACHE_NAME = 'kept-files';

const fetchBlob = async (uri) => (await fetch(uri)).blob();

// An object URL ends with the page, so a kept file is read back from Cache Storage.
async function readBlob(file) {
  return file.cacheKey ? (await caches.match(file.cacheKey)).blob() : fetchBlob(file.uri);
}

export const files = {
  pickMedia,
  pickDocument,

  async compressImage(file, options) {
    const image = await resizeImage(file, options);
    return { ...image, size: (await fetchBlob(image.uri)).size };
  },

  async persistFile(file) {
    const cacheKey = `/kept/${crypto.randomUUID()}`;
    const cache = await caches.open(CACHE_NAME);
    await cache.put(cacheKey, new Response(await readBlob(file)));
    return { ...file, cacheKey };
  },

  async removeFile(file) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(file.cacheKey);
  },

  async appendToFormData(formData, fieldName, file) {
    formData.append(fieldName, new File([await readBlob(file)], file.name, { type: file.mime }));
  },

  async shareUrl({ url, name }) {
    const response = await fetch(url);
    if (!response.ok) {
      throw new Error(`download of ${name} failed with status ${response.status}`);
    }
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = name;
    link.click();
  },
};
