import type { CameraViewProps } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { useEffect, useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';

// Stands in for expo-camera: `jest.mock('expo-camera', () => require('@/testing/phoneCamera'))`.

export const Camera = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
};

export const shot = new File(Paths.cache, 'shot.jpg');

async function takePictureAsync() {
  shot.write('photo');
  return { uri: shot.uri, width: 4000, height: 3000 };
}

export function CameraView({ ref, ...props }: CameraViewProps & { ref: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({ takePictureAsync }));
  const { onCameraReady } = props;
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a camera becomes ready once
  useEffect(() => onCameraReady?.(), []);
  return <View testID="camera" {...props} />;
}
