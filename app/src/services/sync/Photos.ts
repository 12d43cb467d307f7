import pLimit from 'p-limit';
import { RETRY_MS, PULL_EVERY_MS } from '@/config/sync';
import type { DocumentPhoto } from '@/platform/documentPhoto';
import type { PhotoFiles } from '@/platform/photoFiles.types';
import type { MediaApi } from '@/services/api/media';
import type { Replica } from './replica';
import { asStorageError } from './StorageError';
import type { PhotoLibrary, PhotoSize, PreparedPhoto, WriteState } from './types';
import { photoFileName, type Uploads } from './Uploads';

/** A browser opens six connections to a server. Photos must leave some for the records. */
const DOWNLOADS_AT_ONCE = 3;

export class Photos implements PhotoLibrary {
  private readonly uris = new Map<string, string>();
  private readonly downloads = new Map<string, Promise<boolean>>();
  /** Those that a document waits for do not queue behind a list's. */
  private readonly limits = { asked: pLimit(DOWNLOADS_AT_ONCE), watched: pLimit(DOWNLOADS_AT_ONCE) };
  private readonly unmet = new Set<() => void>();
  private turn: Promise<void> | undefined;
  private closed = false;

  constructor(
    private readonly replica: Replica,
    readonly files: PhotoFiles,
    private readonly api: MediaApi,
    private readonly uploads: Uploads,
    private readonly isOffline: () => boolean,
    private readonly onQueued: () => void,
  ) {}

  async add({ fullUri, thumbUri }: PreparedPhoto): Promise<string> {
    const { device, ledger, uploads } = this.replica;
    const path = `${device.newId()}.jpg`;
    await Promise.all([
      this.files.copyIn(photoFileName(path, 'full'), fullUri),
      this.files.copyIn(photoFileName(path, 'thumb'), thumbUri),
    ]).catch(asStorageError);
    await ledger.transact(() => ledger.commit([[uploads.put(path, {})]]));
    await this.onDevice(photoFileName(path, 'thumb'));
    this.onQueued();
    return path;
  }

  knownUri(path: string, size: PhotoSize): string | null {
    return this.uris.get(photoFileName(path, size)) ?? null;
  }

  async uri(path: string, size: PhotoSize): Promise<string | null> {
    const name = photoFileName(path, size);
    return (
      (await this.onDevice(name)) ?? ((await this.limits.asked(() => this.download(path, size))) ? this.onDevice(name) : null)
    );
  }

  async forDocument(path: string): Promise<DocumentPhoto | null> {
    const read = (): Promise<DocumentPhoto | null> => this.files.forDocument(photoFileName(path, 'thumb')).catch(() => null);
    return (await read()) ?? ((await this.uri(path, 'thumb')) ? read() : null);
  }

  watch(path: string, size: PhotoSize, listener: () => void): () => void {
    const name = photoFileName(path, size);
    let watching = true;
    let wait: number = RETRY_MS.first;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const rest = (): void => {
      clearTimeout(timer);
      this.unmet.delete(look);
    };
    const look = async (): Promise<void> => {
      rest();
      // A row that has scrolled away by its turn costs no download.
      if (!(await this.onDevice(name))) await this.limits.watched(() => watching && this.download(path, size));
      const uri = await this.onDevice(name);
      await this.together();
      if (!watching || this.closed) return;
      if (uri) return listener();
      // A colleague's product can arrive before its photo does.
      timer = setTimeout(look, wait);
      wait = Math.min(wait * 2, PULL_EVERY_MS);
      this.unmet.add(look);
    };
    if (!this.uris.has(name)) void look();
    return () => {
      watching = false;
      rest();
    };
  }

  /** The link is back. */
  lookAgain(): void {
    for (const look of [...this.unmet]) look();
  }

  /** True once the device has the photo. */
  download(path: string, size: PhotoSize): Promise<boolean> {
    const name = photoFileName(path, size);
    const fetchIt = async (): Promise<boolean> => {
      if (await this.onDevice(name)) return true;
      if (this.isOffline() || this.closed) return false;
      const bytes = await this.api.download(path, size);
      if (this.closed) return false;
      await this.files.save(name, bytes);
      return true;
    };
    const download =
      this.downloads.get(name) ??
      fetchIt()
        .catch(() => false)
        .finally(() => this.downloads.delete(name));
    this.downloads.set(name, download);
    return download;
  }

  /** Removes the files that are not waiting to be uploaded. */
  async remove(names: readonly string[]): Promise<void> {
    const unsent = new Set(
      this.replica.uploads.all().flatMap(([path]) => [photoFileName(path, 'full'), photoFileName(path, 'thumb')]),
    );
    const spare = names.filter((name) => !unsent.has(name));
    for (const name of spare) this.uris.delete(name);
    await this.files.remove(spare);
  }

  uploadState(path: string): WriteState {
    return this.uploads.state(path);
  }

  unsent(): { path: string; state: WriteState }[] {
    return this.replica.uploads.all().map(([path]) => ({ path, state: this.uploads.state(path) }));
  }

  retry(path: string): void {
    void this.uploads.send(path).then(this.onQueued);
  }

  discard(path: string): Promise<void> {
    const { ledger, uploads } = this.replica;
    return ledger.transact(() => ledger.commit([[uploads.drop(path)]]));
  }

  close(): void {
    this.closed = true;
  }

  /** Photos that arrive at once are drawn at once. React gives up after 50 redraws in a row. */
  private together(): Promise<void> {
    return (this.turn ??= new Promise<void>((resolve) => setTimeout(resolve)).then(() => (this.turn = undefined)));
  }

  private async onDevice(name: string): Promise<string | null> {
    const uri = this.uris.get(name) ?? (await this.files.uri(name).catch(() => null));
    if (uri) this.uris.set(name, uri);
    return uri;
  }
}
