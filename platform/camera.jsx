import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

/** The back camera's live picture. After `onReady`, `ref.takePicture()` resolves to a `SourceImage`. */
function Viewfinder({ ref, isTorchOn, onReady, onError, style }) {
  const cameraRef = useRef(null);
  useImperativeHandle(ref, () => ({
    takePicture: () => cameraRef.current.takePictureAsync({ quality: 0.95 }),
  }));
  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}

export const camera = {
  Viewfinder,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  /** Shows the system's prompt if it still can, and resolves to whether the camera may be used. */
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};
