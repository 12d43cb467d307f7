import type { ReactElement, Ref } from 'react';
import type { Picture } from './pictures.types';

/** `absent`: there is no camera to use. `failed`: there is one, and it did not start. */
export type CameraCondition = 'starting' | 'ready' | 'denied' | 'absent' | 'failed';

export interface Shutter {
  snap(): Promise<Picture>;
}

export interface CameraFeedProps {
  onState: (state: CameraCondition) => void;
  /** Called many times a second for as long as a QR code is in view. */
  onCode?: (payload: string) => void;
  ref?: Ref<Shutter>;
}

/** The rear camera, filling its parent. It asks for permission when mounted, and is off once unmounted. */
export type CameraFeedComponent = (props: CameraFeedProps) => ReactElement | null;

/** Null where an app cannot open its settings. */
export type OpenCameraSettings = (() => Promise<void>) | null;
