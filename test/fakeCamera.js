import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const CAMERA_PHOTO = { uri: 'file:///camera.jpg', name: 'photo.jpg', mime: 'image/jpeg' };

function Preview({ ref, ...previewProps }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => CAMERA_PHOTO }));
  return <View testID="camera-preview" {...previewProps} />;
}

/** A test can change `isGranted` later, as a user does in the system settings. */
export function createFakeCamera({ isGranted = true } = {}) {
  const hasPermission = async () => camera.isGranted;
  const camera = { isGranted, Preview, hasPermission, requestPermission: hasPermission };
  return camera;
}
