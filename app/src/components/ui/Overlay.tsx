import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { browserHabits } from '@/platform/browserHabits';

/** Left alone, an iPhone that is held sideways turns its screen upright for a modal. */
const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'portrait-upside-down', 'landscape'];

export interface OverlayProps {
  'aria-label': string;
  /** On Escape, and on the Back button of a browser or of Android. */
  onRequestClose?: () => void;
  children: ReactNode;
}

/** A see-through modal over the whole window, open while it is mounted. */
export function Overlay(props: OverlayProps): ReactElement {
  const onBack = useEffectEvent(() => props.onRequestClose?.());
  useEffect(() => browserHabits.takeBack(() => onBack()), []);
  return <Modal transparent statusBarTranslucent navigationBarTranslucent supportedOrientations={ORIENTATIONS} {...props} />;
}
