import type { CameraViewProps } from 'expo-camera';
import { useEffect, useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';

// Stands in for expo-camera: `jest.mock('expo-camera', () => require('@/testing/phoneCamera'))`.

export const Camera = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
};

export function CameraView({ ref, ...props }: CameraViewProps & { ref: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'file:///shot.jpg', width: 4000, height: 3000 }) }));
  const { onCameraReady } = props;
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a camera becomes ready once
  useEffect(() => onCameraReady?.(), []);
  return <View testID="camera" {...props} />;
}
