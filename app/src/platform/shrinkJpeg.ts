import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { inlinePhoto } from './documentPhoto';
import type { ShrinkJpeg } from './shrinkJpeg.types';

export const shrinkJpeg: ShrinkJpeg = async ({ src }, edge, quality) => {
  const context = ImageManipulator.manipulate(src);
  const { width, height } = await context.renderAsync();
  context.resize(width >= height ? { width: Math.min(edge, width) } : { height: Math.min(edge, height) });
  const image = await context.renderAsync();
  const file = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri);
  const smaller = await file.base64();
  file.delete();
  return inlinePhoto(smaller);
};
