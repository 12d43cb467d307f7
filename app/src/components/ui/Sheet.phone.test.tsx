import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { askToConfirm } from '@/services/prompts';
import { Sheet } from './Sheet';

const openSheet = () =>
  renderAsync(
    <Sheet title="Customer" onClose={() => undefined}>
      {null}
    </Sheet>,
  );

test('a question over a sheet is a second modal on Android, for its back button, and never on iOS', async () => {
  await openSheet();
  let answer;
  act(() => void (answer = askToConfirm({ title: 'Discard this quotation?', confirm: 'Discard' })));
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);

  fireEvent.press(screen.getByText('Discard'));
  expect(await answer).toBe(true);
  expect(screen.queryByText('Discard this quotation?')).toBeNull();
});

test('a sheet opens on a phone that is held sideways, clear of its notch and its buttons', async () => {
  jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 0, left: 30, right: 48, bottom: 0 });
  await openSheet();
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
  const styles = screen.UNSAFE_getAllByType(View).map(({ props }) => StyleSheet.flatten(props.style));
  expect(styles).toContainEqual(expect.objectContaining({ paddingLeft: 30, paddingRight: 48 }));
});
