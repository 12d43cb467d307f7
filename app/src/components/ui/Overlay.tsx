import type { ReactElement } from 'react';
import { Modal, type ModalProps } from 'react-native';

/** Left alone, an iPhone that is held sideways turns its screen upright for a modal. */
const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'portrait-upside-down', 'landscape'];

/** A see-through modal over the whole window, open while it is mounted. */
export function Overlay(props: Pick<ModalProps, 'aria-label' | 'onRequestClose' | 'children'>): ReactElement {
  return <Modal transparent statusBarTranslucent navigationBarTranslucent supportedOrientations={ORIENTATIONS} {...props} />;
}
