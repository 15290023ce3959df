import { Image } from 'expo-image';

/**
 * A file's URL changes as its signature expires, so the image is cached under the file's ID.
 *
 * @param {{attachment: import('../../../api/schema').components['schemas']['Attachment']}} props
 */
export function AttachmentImage({ attachment: { file: localFile, fileId, url }, ...imageProps }) {
  return <Image source={{ uri: url, cacheKey: localFile ? undefined : fileId }} {...imageProps} />;
}
