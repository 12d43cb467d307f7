import type { ImageManipulatorContext } from 'expo-image-manipulator';

export interface Picture {
  uri: string;
  width: number;
  height: number;
}

export interface PictureTools {
  /** The picture upright, on white and ready to resize, with its size. Rejects if it is no picture. */
  open(picture: Picture): Promise<{ context: ImageManipulatorContext; width: number; height: number }>;
  /** Frees a file that the camera, the picker or the manipulator made. */
  discard(uri: string): void;
}
