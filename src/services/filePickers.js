import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
} from 'expo-image-picker';

/**
 * @typedef {object} LocalFile A file on the device, as plain data that can be persisted.
 * @property {string} uri
 * @property {string} name
 * @property {string} mime
 * @property {number} [size] In bytes.
 * @property {number} [width]
 * @property {number} [height]
 */

const UNKNOWN_MIME = 'application/octet-stream';

/** @returns {Promise<LocalFile[]>} An empty array when the user cancels. */
export async function pickMedia({ limit = 10, includeVideos = true } = {}) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: includeVideos ? ['images', 'videos'] : ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
    // iOS would otherwise hand over HEIC and HEVC files, which the channels refuse.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    // Without a preset a camera video stays a QuickTime file.
    videoExportPreset: VideoExportPreset.H264_1280x720,
  });
  return (assets ?? []).map((asset) => ({
    uri: asset.uri,
    name: asset.fileName ?? asset.uri.split('/').pop(),
    mime: asset.mimeType ?? UNKNOWN_MIME,
    size: asset.fileSize,
    width: asset.width,
    height: asset.height,
  }));
}

/** @returns {Promise<LocalFile | null>} Null when the user cancels. */
export async function pickDocument({ mimeTypes = ['*/*'] } = {}) {
  const { canceled, assets } = await getDocumentAsync({ type: mimeTypes });
  if (canceled) {
    return null;
  }
  const [{ uri, name, mimeType, size }] = assets;
  return { uri, name, mime: mimeType ?? UNKNOWN_MIME, size };
}

/** Re-encodes `file` as a JPEG whose longer side is at most `maxDimension` pixels. */
export async function resizeImage(file, { maxDimension = 2048, quality = 0.8 } = {}) {
  const context = ImageManipulator.manipulate(file.uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > maxDimension) {
    const longerSide = image.width >= image.height ? 'width' : 'height';
    image = await context.resize({ [longerSide]: maxDimension }).renderAsync();
  }
  const { uri, width, height } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: quality,
  });
  const baseName = (file.name ?? 'photo').replace(/\.[^.]*$/, '');
  return { uri, name: `${baseName}.jpg`, mime: 'image/jpeg', width, height };
}
