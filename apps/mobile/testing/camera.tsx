import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { phone } from './phone';

function permission() {
  const granted = phone.cameraAllowed;
  return { granted, canAskAgain: false, status: granted ? 'granted' : 'denied' };
}

const askPermission = async () => permission();

export const useCameraPermissions = () => [permission(), askPermission, askPermission];

export const Camera = { requestCameraPermissionsAsync: askPermission };

export function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'file:///shot.png' }) }));
  useEffect(() => void onCameraReady?.(), [onCameraReady]);
  return <View />;
}
