import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { decode, encode } from 'fast-png';
import { pictureTools } from './pictures';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: { PNG: 'png' } }));

const copy = new File(Paths.cache, 'copy.png');

/** Opens a row of RGBA pixels. The manipulator here saves what it loaded, as the native one does for a PNG. */
async function open(data, depth = 8) {
  jest.mocked(ImageManipulator.manipulate).mockImplementation((uri) => {
    const loaded = new File(uri).bytesSync();
    const image = { ...decode(loaded), saveAsync: async () => (copy.write(loaded), copy) };
    return { uri, pixels: [...image.data], resize: () => undefined, renderAsync: async () => image };
  });
  const picked = new File(Paths.cache, 'logo.png');
  const size = { width: data.length / 4, height: 1 };
  picked.write(encode({ ...size, data, depth }));
  return (await pictureTools.open({ uri: picked.uri, ...size })).context;
}

test('what shows through a logo becomes white, and its ink stays', async () => {
  const { pixels } = await open(Uint8Array.of(0, 0, 0, 0, 200, 0, 0, 128, 10, 20, 30, 255));
  expect(pixels).toEqual([255, 255, 255, 255, 227, 127, 127, 255, 10, 20, 30, 255]);
  expect(copy.exists).toBe(false);
  expect((await open(Uint16Array.of(0, 0, 0, 0), 16)).pixels).toEqual([65535, 65535, 65535, 65535]);
});

test('an opaque PNG is taken from its own file, at its full size', async () => {
  expect((await open(Uint8Array.of(10, 20, 30, 255))).uri).toMatch(/logo\.png$/);
  expect(copy.exists).toBe(false);
});

test('only files in the cache are discarded', () => {
  const files = [new File(Paths.cache, 'shot.jpg'), new File(Paths.document, 'own.jpg')];
  for (const file of files) {
    file.write('photo');
    pictureTools.discard(file.uri);
  }
  expect(files.map(({ exists }) => exists)).toEqual([false, true]);
});
