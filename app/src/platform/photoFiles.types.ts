import type { DocumentPhoto } from './documentPhoto';

/** What the platform's FormData takes as a file. */
export type FormFile = Blob | { uri: string; name: string; type: string };

/** One folder of JPEGs. A file is there whole or not at all. Whatever reads one gives null when it is absent. */
export interface PhotoFiles {
  uri(name: string): Promise<string | null>;
  forDocument(name: string): Promise<DocumentPhoto | null>;
  formFile(name: string): Promise<FormFile | null>;
  copyIn(name: string, fromUri: string): Promise<void>;
  save(name: string, bytes: ArrayBuffer): Promise<void>;
  list(): Promise<{ name: string; bytes: number }[]>;
  remove(names: readonly string[]): Promise<void>;
}

export type OpenPhotoFiles = (folder: string) => PhotoFiles;
