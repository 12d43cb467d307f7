import { PHOTO_BUDGET_BYTES, PULL_EVERY_MS } from '@/config/sync';
import type { Photos } from './Photos';
import type { Replica } from './replica';
import { photoFileName } from './Uploads';

/** More than a 400 px JPEG takes. */
const LARGE_THUMB_BYTES = 100_000;

function bytesIn(files: readonly { bytes: number }[]): number {
  return files.reduce((sum, file) => sum + file.bytes, 0);
}

/** Fetches ahead the thumbnails that a quotation made offline would print, and keeps photos within their budget. */
export class ThumbnailFetcher {
  private held: Set<string> | undefined;
  /** How many more surely fit. The files are measured again when that many have come. */
  private room = 0;
  private full = false;
  private readonly misses = new Map<string, { count: number; restUntil: number }>();
  private readonly draftPhotos = new WeakMap<object, (string | undefined)[]>();

  constructor(
    private readonly replica: Replica,
    private readonly photos: Photos,
    private readonly budget: { ahead: number; most: number } = PHOTO_BUDGET_BYTES,
  ) {}

  /** `goOn` is awaited before each download: it sets the pace, and ends the run by giving false. */
  async run(goOn: () => Promise<boolean>): Promise<void> {
    const wanted = await this.wantedPaths();
    if (!this.held) await this.measure(wanted);
    for (const path of wanted) {
      const name = photoFileName(path, 'thumb');
      const now = Date.parse(this.replica.device.now());
      const miss = this.misses.get(path) ?? { count: 0, restUntil: 0 };
      if (this.held?.has(name) || miss.restUntil > now) continue;
      if (this.room <= 0 && !this.full) await this.measure(wanted);
      if (this.full || !(await goOn())) return;
      if (await this.photos.download(path, 'thumb')) {
        this.held?.add(name);
        this.room--;
      } else {
        // A colleague's photo is usually moments behind their product. One that never comes is asked for ever more rarely.
        this.misses.set(path, { count: miss.count + 1, restUntil: now + (2 ** miss.count - 1) * PULL_EVERY_MS });
      }
    }
  }

  /** The logo and the lines of drafts first, then the catalogue from its newest product. */
  private async wantedPaths(): Promise<string[]> {
    const { view, cache } = this.replica;
    const drafts = [...cache.rows('quotations').values()].filter((row) => row.status === 'draft');
    for (const draft of drafts.filter((row) => !this.draftPhotos.has(row))) {
      this.draftPhotos.set(draft, (await cache.whole('quotations', draft.id))?.lines.map((line) => line.photoPath) ?? []);
    }
    const products = view.rows('products').filter((product) => !product.archived);
    const paths = [
      ...view.rows('shops').map((shop) => shop.logoPath),
      ...drafts.flatMap((draft) => this.draftPhotos.get(draft)),
      ...products.reverse().map((product) => product.photoPaths[0]),
    ];
    return [...new Set(paths)].filter((path) => typeof path === 'string');
  }

  /** Also drops other photos, largest first, while all of them together are over budget. */
  private async measure(wanted: readonly string[]): Promise<void> {
    const files = await this.photos.files.list();
    const names = new Set(wanted.map((path) => photoFileName(path, 'thumb')));
    const others = files.filter((file) => !names.has(file.name)).sort((a, b) => b.bytes - a.bytes);
    this.room = Math.floor((this.budget.ahead - bytesIn(files) + bytesIn(others)) / LARGE_THUMB_BYTES);
    this.full = this.room <= 0;
    this.held = new Set(files.map((file) => file.name));
    const dropped: string[] = [];
    let excess = bytesIn(files) - this.budget.most;
    for (const { name, bytes } of others) {
      if (excess <= 0) break;
      dropped.push(name);
      this.held.delete(name);
      excess -= bytes;
    }
    await this.photos.remove(dropped);
  }
}
