import { useState, useSyncExternalStore } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import type { AboveKeyboardView } from './AboveKeyboard.types';

function watchKeyboard(listener: () => void): () => void {
  const watching = [Keyboard.addListener('keyboardDidShow', listener), Keyboard.addListener('keyboardDidHide', listener)];
  return () => watching.forEach((subscription) => subscription.remove());
}

// A window drawn edge to edge is not resized for the keyboard. KeyboardAvoidingView would miss one that is already up
// when a sheet opens, since Android does not announce it again.
const OnAndroid: AboveKeyboardView = ({ children }) => {
  const [height, setHeight] = useState(0);
  const keyboardTop = useSyncExternalStore(watchKeyboard, () => Keyboard.metrics()?.screenY ?? Infinity);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.window, { paddingBottom: Math.max(0, height - keyboardTop) }]}
    >
      {children}
    </View>
  );
};

const OnIos: AboveKeyboardView = ({ children }) => (
  <KeyboardAvoidingView behavior="padding" style={styles.window}>
    {children}
  </KeyboardAvoidingView>
);

export const AboveKeyboard = Platform.OS === 'android' ? OnAndroid : OnIos;

const styles = StyleSheet.create({ window: { flex: 1 } });
