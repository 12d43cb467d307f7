import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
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

test('a sheet opens on a phone that is held sideways', async () => {
  await openSheet();
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
});
