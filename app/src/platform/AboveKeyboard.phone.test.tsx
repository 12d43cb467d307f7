import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { AboveKeyboard } from './AboveKeyboard';

const keyboard = (change: 'Show' | 'Hide') =>
  act(async () => {
    const event = { endCoordinates: { screenX: 0, screenY: 500, width: 400, height: 300 } };
    if (Platform.OS === 'ios') DeviceEventEmitter.emit(`keyboardWill${change}`, event);
    DeviceEventEmitter.emit(`keyboardDid${change}`, event);
  });

async function openWindow(): Promise<void> {
  await renderAsync(<AboveKeyboard>{null}</AboveKeyboard>);
  await fireEventAsync(screen.root, 'layout', { persist: () => undefined, nativeEvent: { layout: { y: 0, height: 800 } } });
}

test('the content gives way to the keyboard, and takes its room back', async () => {
  await openWindow();
  await keyboard('Show');
  expect(screen.root).toHaveStyle({ paddingBottom: 300 });
  await keyboard('Hide');
  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});

test('a sheet that opens while the keyboard is up gives way to it', async () => {
  await keyboard('Show');
  expect(Keyboard.isVisible()).toBe(true);
  await openWindow();
  // Only iOS announces the keyboard again for the sheet's own field.
  if (Platform.OS === 'ios') await keyboard('Show');
  expect(screen.root).toHaveStyle({ paddingBottom: 300 });
});
