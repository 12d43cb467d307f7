import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import type { CameraFeedComponent, OpenCameraSettings } from './CameraFeed.types';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

export const openCameraSettings: OpenCameraSettings = openSettings;

export const CameraFeed: CameraFeedComponent = ({ onState, onCode, ref }) => {
  const camera = useRef<CameraView>(null);
  const [allowed, setAllowed] = useState(false);
  const hearAnswer = useEffectEvent(({ granted }: { granted: boolean }) => {
    if (!granted) onState('denied');
    else if (!allowed) onState('starting');
    setAllowed(granted);
  });

  useEffect(() => {
    void Camera.requestCameraPermissionsAsync().then(hearAnswer);
    // Back from Settings. Android's own question also leaves the app, so asking again here would never end.
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') void Camera.getCameraPermissionsAsync().then(hearAnswer);
    });
    return () => returns.remove();
  }, []);

  useImperativeHandle(ref, () => ({ snap: () => (camera.current as CameraView).takePictureAsync() }), []);

  if (!allowed) return null;
  return (
    <CameraView
      ref={camera}
      facing="back"
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={onCode && QR_ONLY}
      onBarcodeScanned={onCode && (({ data }) => onCode(data))}
      onCameraReady={() => onState('ready')}
      onMountError={() => onState('failed')}
    />
  );
};
