import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

/** The back camera. After `onReady`, `ref.current.takePhoto()` resolves to a LocalFile. */
function Preview({ ref, isTorchOn, onReady, onError, style }) {
  const viewRef = useRef(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { uri, width, height } = await viewRef.current.takePictureAsync();
      return { uri, width, height, name: 'photo.jpg', mime: 'image/jpeg' };
    },
  }));
  return (
    <CameraView
      ref={viewRef}
      facing="back"
      enableTorch={isTorchOn}
      style={style}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera = {
  Preview,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  /** Prompts if the system still allows that, and resolves to whether access is granted. */
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};
