import { useEffect, useEffectEvent, useImperativeHandle, useRef, type CSSProperties } from 'react';
import type { CameraFeedComponent, CameraCondition, OpenCameraSettings } from './CameraFeed.types';
import type { Picture } from './pictures.types';

// expo-camera's web view is held to 640 × 480, looks for a code three times a second, and stays on if closed while starting.

const WIDTHS = { scanning: 1280, photos: 1920 };
const BETWEEN_LOOKS_MS = 60;
const STATE_BY_ERROR: Record<string, CameraCondition> = { NotAllowedError: 'denied', NotFoundError: 'absent' };
const FILL: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

function stillOf(video: HTMLVideoElement): Picture {
  const size = { width: video.videoWidth, height: video.videoHeight };
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return { uri: canvas.toDataURL('image/jpeg', 0.95), ...size };
}

async function play(video: HTMLVideoElement, width: number, signal: AbortSignal): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment', width: { ideal: width } } });
  const stop = (): void => stream.getTracks().forEach((track) => track.stop());
  if (signal.aborted) return stop();
  signal.addEventListener('abort', stop);
  video.srcObject = stream;
  await video.play();
}

async function readCodes(video: HTMLVideoElement, onCode: (payload: string) => void, signal: AbortSignal): Promise<void> {
  const read = await (await import('./qrDecoder.web')).openDecoder();
  while (!signal.aborted) {
    const payload = video.readyState >= video.HAVE_CURRENT_DATA && (await read(video));
    if (payload && !signal.aborted) onCode(payload);
    await new Promise((resolve) => setTimeout(resolve, BETWEEN_LOOKS_MS));
  }
}

export const openCameraSettings: OpenCameraSettings = null;

export const CameraFeed: CameraFeedComponent = ({ onState, onCode, ref }) => {
  const view = useRef<HTMLVideoElement>(null);
  const scanning = !!onCode;
  const tellState = useEffectEvent(onState);
  const tellCode = useEffectEvent((payload: string) => onCode?.(payload));

  useEffect(() => {
    // A page that is not served over HTTPS is offered no camera.
    if (!navigator.mediaDevices) return tellState('absent');
    const video = view.current as HTMLVideoElement;
    const running = new AbortController();
    const { signal } = running;
    const fail = (error: Error): void => {
      if (!signal.aborted) tellState(STATE_BY_ERROR[error.name] ?? 'failed');
      running.abort();
    };
    play(video, scanning ? WIDTHS.scanning : WIDTHS.photos, signal).then(() => !signal.aborted && tellState('ready'), fail);
    if (scanning) readCodes(video, (payload) => tellCode(payload), signal).catch(fail);
    return () => running.abort();
  }, [scanning]);

  useImperativeHandle(ref, () => ({ snap: async () => stillOf(view.current as HTMLVideoElement) }), []);

  return <video ref={view} muted playsInline aria-hidden style={{ ...FILL, objectFit: scanning ? 'cover' : 'contain' }} />;
};
