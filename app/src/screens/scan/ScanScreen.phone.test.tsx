import { tagPayload } from '@quotation/domain/qr';
import { newProduct } from '@quotation/domain/records/product';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';
import Toast from 'react-native-toast-message';
import { newId } from '@/services/newId';
import { Camera } from '@/testing/phoneCamera';
import { renderInShop, testWriter } from '@/testing/renderInShop';
import { ScanScreen } from './ScanScreen';

jest.mock('expo-camera', () => require('@/testing/phoneCamera'));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => undefined) }));

const tile = newProduct({ id: newId(), name: 'Carrara Gloss', price: 50 }, testWriter);

async function holdUp(data: string): Promise<void> {
  const camera = await screen.findByTestId('camera');
  await act(async () => {
    for (let frame = 0; frame < 30; frame++) camera.props.onBarcodeScanned({ type: 'qr', data });
  });
}

beforeEach(() => jest.clearAllMocks());

test('thirty scans of our tag open one Product detail, and thirty of a foreign one give one refusal', async () => {
  const toast = jest.spyOn(Toast, 'show');
  const { went } = await renderInShop(ScanScreen, { rows: { products: [tile] } });
  await holdUp(tagPayload(testWriter.shop.id, { kind: 'product', id: tile.id }));
  await holdUp(tagPayload(newId(), { kind: 'product', id: tile.id }));
  expect(went).toMatchObject([{ payload: { name: 'Product', params: { id: tile.id } } }]);
  expect(toast.mock.calls).toMatchObject([[{ text1: 'Not a tag from this shop' }]]);
});

test.each([
  ['https://example.com', 'Not a tag from this shop'],
  [tagPayload(testWriter.shop.id, { kind: 'quotation', id: newId() }), 'Not synced to this device yet'],
])('%s is refused', async (payload, message) => {
  const { went } = await renderInShop(ScanScreen);
  await holdUp(payload);
  await screen.findByText(message);
  expect(went).toEqual([]);
});

test('a denied camera is explained with a way to Settings, and starts on coming back from there', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await renderInShop(ScanScreen);
  await screen.findByText(/^The camera scans QR tags/);
  expect(screen.queryByTestId('camera')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalledTimes(1);

  await act(async () => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')));
  await screen.findByText('Point the camera at a QR code');
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a camera that does not start can be tried again', async () => {
  await renderInShop(ScanScreen);
  await screen.findByText('Point the camera at a QR code');
  fireEvent(screen.getByTestId('camera'), 'mountError', { message: 'In use' });
  screen.getByText('The camera did not start');
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await screen.findByText('Point the camera at a QR code');
});
