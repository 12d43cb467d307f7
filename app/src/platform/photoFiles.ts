import { Directory, File, Paths } from 'expo-file-system';
import { inlinePhoto } from './documentPhoto';
import type { OpenPhotoFiles } from './photoFiles.types';

/** Asking a file's size blocks the screen, so a long listing pauses this often. */
const FILES_PER_PAUSE = 200;

export const openPhotoFiles: OpenPhotoFiles = (folderName) => {
  // Not the cache directory, which the system may empty while a photo still waits for its upload.
  const folder = new Directory(Paths.document, 'photos', folderName.replace(/[^a-z0-9-]/gi, '_'));

  function existing(name: string): File | null {
    const file = new File(folder, name);
    return file.exists ? file : null;
  }

  async function writeWhole(name: string, fill: (file: File) => void | Promise<void>): Promise<void> {
    folder.create({ intermediates: true, idempotent: true });
    const partName = `${name}.part`;
    existing(partName)?.delete();
    const part = new File(folder, partName);
    await fill(part);
    await part.move(new File(folder, name), { overwrite: true });
  }

  return {
    uri: async (name) => existing(name)?.uri ?? null,
    async forDocument(name) {
      const file = existing(name);
      return file && inlinePhoto(await file.base64());
    },
    // axios sends through XMLHttpRequest, which streams a part of this shape from disk.
    async formFile(name) {
      const file = existing(name);
      return file && { uri: file.uri, name, type: 'image/jpeg' };
    },
    copyIn: (name, fromUri) => writeWhole(name, (part) => new File(fromUri).copy(part)),
    save: (name, bytes) => writeWhole(name, (part) => part.write(new Uint8Array(bytes))),
    async list() {
      const listed = [];
      for (const entry of folder.exists ? folder.list() : []) {
        listed.push({ name: entry.name, bytes: entry.size ?? 0 });
        if (listed.length % FILES_PER_PAUSE === 0) await new Promise((resume) => setTimeout(resume));
      }
      return listed;
    },
    async remove(names) {
      for (const name of names) existing(name)?.delete();
    },
  };
};
