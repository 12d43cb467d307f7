import { newProduct } from '@quotation/domain/records/product';
import { act, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { newId } from '@/services/newId';
import { shot } from '@/testing/phoneCamera';
import { renderInShop, testWriter } from '@/testing/renderInShop';
import { press, SLOW, type } from '@/testing/steps';
import { ProductEditScreen } from './ProductEditScreen';

jest.mock('expo-camera', () => require('@/testing/phoneCamera'));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: { JPEG: 'jpeg' } }));

const tile = newProduct({ id: newId(), name: 'Carrara Gloss', sku: 'CG-1', price: 50, coverageSqftPerBox: 15 }, testWriter);

/** A portrait photo that takes a byte a pixel at full quality. Each file holds its size and quality. */
function manipulateUprightPhoto(): File[] {
  const made: File[] = [];
  let size = { width: 3000, height: 4000 };
  const renderAsync = async () => {
    const { width, height } = size;
    const saveAsync = async ({ compress }: { compress: number }) => {
      const file = new File(Paths.cache, `${newId()}.jpg`);
      file.write(`${width}x${height} at ${compress}`);
      made.push(file);
      return { uri: file.uri, width, height, base64: 'A'.repeat((width * height * compress * 4) / 3) };
    };
    return { width, height, saveAsync };
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({ resize: (to: typeof size) => (size = to), renderAsync } as never);
  return made;
}

test('a photo from the camera is kept upright within the limits, and leaves no spare files', async () => {
  const made = manipulateUprightPhoto();
  const { store } = await renderInShop(ProductEditScreen);
  await press('Take photo');
  await press('Take the photo');
  await screen.findByText('Photos (1 of 5)', {}, SLOW);
  await type('Name', 'Onyx Mist');
  await type('Price', '1,250');
  await type('Coverage per box', '8,72');
  await press('Save product');
  await waitFor(() => expect(store.rows('products')).toMatchObject([{ price: 1250, coverageSqftPerBox: 8.72 }]), SLOW);

  const path = store.rows('products')[0]!.photoPaths[0]!;
  const kept = async (size: 'full' | 'thumb') => new File((await store.photos.uri(path, size))!).text();
  expect([await kept('full'), await kept('thumb')]).toEqual(['1200x1600 at 0.5', '300x400 at 0.85']);
  expect([shot, ...made].map(({ exists }) => exists)).toEqual([false, false, false, false, false]);
});

test('a chosen file that cannot be opened is named', async () => {
  const assets = [{ uri: 'file:///a.jpg', fileName: 'broken.jpg', width: 0, height: 0 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({ renderAsync: () => Promise.reject(new Error('Bad data')) } as never);
  await renderInShop(ProductEditScreen);
  await press('Choose photo');
  await screen.findByText(/^broken.jpg is not a picture/);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ mediaTypes: 'images', selectionLimit: 5 }));
});

test('each bad field gets its own message, and a hidden one does not block the save', async () => {
  const { store } = await renderInShop(ProductEditScreen, { rows: { products: [tile] } });
  await screen.findByLabelText('Name');
  await type('Coverage per box', '12abc');
  await type('SKU', ' cg-1 ');
  await press('Save product');
  for (const message of ['Name is required', 'Price is required', 'Coverage is not a number'])
    await screen.findByText(message, {}, SLOW);

  await type('Name', 'Hinge');
  await type('Price', '0');
  await press('Hardware', 'radio');
  await press('Save product');
  await screen.findByText('This SKU is already used by Carrara Gloss');
  await type('SKU', 'H-1');
  await press('Save product');
  await waitFor(() =>
    expect(store.rows('products')).toContainEqual(
      expect.objectContaining({ sku: 'H-1', unit: 'piece', coverageSqftPerBox: null }),
    ),
  );
});

test("Print QR tag saves what was typed, and keeps a colleague's change to another field", async () => {
  const { store, went } = await renderInShop(ProductEditScreen, { params: { id: tile.id }, rows: { products: [tile] } });
  await screen.findByLabelText('Price');
  await act(() => store.update('products', tile.id, { brand: 'Marvora' }));
  await type('Price', '55');
  await press('Print QR tag');
  await waitFor(() => expect(went).toMatchObject([{ payload: { name: 'Tags', params: { id: tile.id } } }]));
  expect(store.row('products', tile.id)).toMatchObject({ price: 55, brand: 'Marvora' });
});
