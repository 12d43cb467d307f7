import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import type { PictureTools } from './pictures.types';

export const pictureTools: PictureTools = {
  async open({ uri }) {
    const context = ImageManipulator.manipulate(uri);
    // The size that a camera or picker reports may be the one before turning.
    const { width, height } = await context.renderAsync();
    return { context, width, height };
  },
  discard: (uri) => new File(uri).delete(),
};
