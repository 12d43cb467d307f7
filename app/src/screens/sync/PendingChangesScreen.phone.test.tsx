import { act, fireEvent, screen } from '@testing-library/react-native';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { newId } from '@/services/newId';
import { renderInShop } from '@/testing/renderInShop';
import { PendingChangesScreen } from './PendingChangesScreen';

function WithBanner() {
  return (
    <>
      <OfflineBanner />
      <PendingChangesScreen />
    </>
  );
}

test('a product saved offline is listed as waiting, and opens from the list', async () => {
  const { store, went } = await renderInShop(WithBanner);
  expect(screen.getByText('Offline, changes will sync')).toBeOnTheScreen();
  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();

  const id = newId();
  await act(() => store.create('products', { id, name: 'Carrara', price: 50 }));
  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Carrara'));
  expect(went).toMatchObject([{ payload: { name: 'Product', params: { id } } }]);
});
