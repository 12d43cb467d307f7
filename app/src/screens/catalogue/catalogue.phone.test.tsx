import { newProduct } from '@quotation/domain/records/product';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { AppScreens } from '@/navigation/AppScreens';
import { newId } from '@/services/newId';
import { renderInShop, renderWithSession, signInOffline, testWriter } from '@/testing/renderInShop';
import { press, SLOW, type } from '@/testing/steps';
import { CatalogueScreen } from './CatalogueScreen';
import { TagsScreen } from './TagsScreen';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(async () => undefined),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///tags.pdf' })),
}));

const tile = newProduct({ id: newId(), name: 'Carrara Gloss', price: 50, coverageSqftPerBox: 15 }, testWriter);
const hinge = newProduct({ id: newId(), name: 'Hinge 4" <SS>', price: 120, category: 'hardware' }, testWriter);
const rows = { products: [hinge, tile] };
const listed = () => screen.queryAllByText(/^(Carrara|Hinge)/).map((text) => text.props.children);

test('the list is in order of name, and filters by category and search', async () => {
  await renderInShop(CatalogueScreen, { rows });
  await screen.findByText('₹50.00 / box');
  expect(listed()).toEqual([tile.name, hinge.name]);
  await press('Hardware', 'radio');
  expect(listed()).toEqual([hinge.name]);
  await type('Search products', 'gloss');
  screen.getByText('No product matches');
  await press('Show all');
  expect(listed()).toHaveLength(2);
});

test('an archived product leaves the list, cannot be quoted, and can be brought back', async () => {
  await signInOffline({ rows });
  const store = await renderWithSession(<AppScreens />);
  await press('Catalogue', 'tab');
  await press(/Carrara Gloss/);
  await press('Edit product');
  await press('Archive');
  await screen.findByText('Archive this product?');
  await press('Archive');
  await screen.findByText(/^This product is archived/, {}, SLOW);
  expect(screen.queryByText('Add to current quotation')).toBeNull();
  await press('Back');
  expect(listed()).toEqual([hinge.name]);

  await press('Archived', 'radio');
  await press(/Carrara Gloss/);
  await press('Bring back to the catalogue');
  await screen.findByText('Add to current quotation');
  expect(store.row('products', tile.id)?.archived).toBe(false);
});

test('a quotation that was opened and left empty does not hand an old tax rate to the next product', async () => {
  await signInOffline({ rows });
  const store = await renderWithSession(<AppScreens />);
  await press('New quotation');
  await screen.findByText('Add products', {}, SLOW);
  await press('Back');
  await act(() => store.update('shops', testWriter.shop.id, { taxPct: 5 }));
  await press('Catalogue', 'tab');
  await press(/Hinge/);
  await press('Add to current quotation');
  await screen.findByText('₹126.00');
});

test("a product's tag goes to the print dialog at the size of the roll", async () => {
  const file = new File(Paths.cache, 'font.ttf');
  file.write('font');
  const font = { downloaded: true, localUri: file.uri, downloadAsync: async () => font };
  jest.spyOn(Asset, 'fromModule').mockReturnValue(font as never);
  await renderInShop(TagsScreen, { params: { id: hinge.id }, rows });
  await press(/^Roll/, 'radio');
  expect(listed()).toEqual([hinge.name, tile.name]);
  await press('Print 1 tag');
  await waitFor(() => expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///tags.pdf' }), SLOW);
  const { html, ...page } = jest.mocked(printToFileAsync).mock.lastCall![0]!;
  expect(page).toMatchObject({ width: 142, height: 71 });
  expect(html).toContain('Hinge 4&quot; &lt;SS&gt;');
  expect(html).not.toContain(tile.name);
});
