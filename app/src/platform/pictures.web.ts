import { ImageManipulator } from 'expo-image-manipulator';
import { palette } from '@/constants/theme';
import type { PictureTools } from './pictures.types';

export const pictureTools: PictureTools = {
  async open({ uri, width, height }) {
    if (!width || !height) throw new Error('The browser cannot show this file');
    // A JPEG would show whatever is transparent as black.
    const context = ImageManipulator.manipulate(uri).extent({ width, height, backgroundColor: palette.card });
    return { context, width, height };
  },
  discard: (uri) => URL.revokeObjectURL(uri),
};
