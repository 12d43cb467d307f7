import { KeyboardAvoidingView } from 'react-native';
import type { AboveKeyboardView } from './AboveKeyboard.types';

// Android too needs the padding: a window drawn edge to edge is not resized for the keyboard.
export const AboveKeyboard: AboveKeyboardView = ({ children }) => (
  <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
    {children}
  </KeyboardAvoidingView>
);
