import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { Picture, PictureTools } from './pictures.types';
import { pngOnWhite } from './pngOnWhite';

const MAY_BE_TRANSPARENT = /\.(png|webp|gif)$/i;
/** Whitening runs in JavaScript, and holds up the screen for as long as it takes. Documents print half of this. */
const WHITENED_EDGE = 800;

function discard(uri: string): void {
  // Anywhere else it would be the user's own file.
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

async function load(uri: string): ReturnType<PictureTools['open']> {
  const context = ImageManipulator.manipulate(uri);
  // The size that a camera or picker reports may be the one before turning.
  const { width, height } = await context.renderAsync();
  return { context, width, height };
}

/** Android's JPEG shows whatever is transparent as black, and the manipulator can add a background only on the web. */
async function loadOnWhite({ uri }: Picture): ReturnType<PictureTools['open']> {
  const { context, width, height } = await load(uri);
  context.resize(width >= height ? { width: Math.min(WHITENED_EDGE, width) } : { height: Math.min(WHITENED_EDGE, height) });
  const copy = new File((await (await context.renderAsync()).saveAsync({ format: SaveFormat.PNG })).uri);
  try {
    const whitened = pngOnWhite(await copy.bytes());
    if (whitened) copy.write(whitened);
    return await load(whitened ? copy.uri : uri);
  } finally {
    copy.delete();
  }
}

export const pictureTools: PictureTools = {
  open: (picture) => (MAY_BE_TRANSPARENT.test(picture.uri) ? loadOnWhite(picture) : load(picture.uri)),
  discard,
};
