import { PHOTO_BUDGET_BYTES } from '@/config/sync';
import type { Photos } from './Photos';
import type { Replica } from './replica';
import { photoFileName } from './Uploads';

/** Downloads between two looks at the budget. */
const BATCH = 500;

/** Fetches ahead the thumbnails that a quotation made offline would print, and keeps photos within their budget. */
export class ThumbnailFetcher {
  private held: Map<string, number> | undefined;

  constructor(
    private readonly replica: Replica,
    private readonly photos: Photos,
    private readonly budget: { ahead: number; most: number } = PHOTO_BUDGET_BYTES,
  ) {}

  /** `goOn` is awaited before each download: it sets the pace, and ends the run by giving false. */
  async run(goOn: () => Promise<boolean>): Promise<void> {
    const wanted = await this.wantedPaths();
    const lacking = (): string[] => wanted.filter((path) => !this.held?.has(photoFileName(path, 'thumb')));
    if (this.held && lacking().length === 0) return;
    await this.tidy(wanted);
    let room = 0;
    for (const path of lacking()) {
      if (room <= 0) room = Math.min(BATCH, await this.tidy(wanted));
      if (room <= 0 || !(await goOn())) return;
      if (!(await this.photos.download(path, 'thumb'))) continue;
      this.held?.set(photoFileName(path, 'thumb'), 0);
      room--;
    }
  }

  /** The logo and the lines of drafts first, then the catalogue from its newest product. */
  private async wantedPaths(): Promise<string[]> {
    const { view, cache } = this.replica;
    const drafts = view.rows('quotations').filter((row) => row.status === 'draft');
    const lines = [];
    for (const { id } of this.held ? [] : drafts.slice(0, BATCH))
      lines.push(...((await cache.whole('quotations', id))?.lines ?? []));
    const products = view.rows('products').filter((product) => !product.archived);
    const paths = [
      ...view.rows('shops').map((shop) => shop.logoPath),
      ...lines.map((line) => line.photoPath),
      ...products.reverse().map((product) => product.photoPaths[0]),
    ];
    return [...new Set(paths)].filter((path) => typeof path === 'string');
  }

  /** Drops what is over budget, largest first, and gives how many more thumbnails surely fit. */
  private async tidy(wanted: readonly string[]): Promise<number> {
    const files = await this.photos.files.list();
    const names = new Set(wanted.map((path) => photoFileName(path, 'thumb')));
    const total = (list: typeof files): number => list.reduce((sum, file) => sum + file.bytes, 0);
    const spare = files.filter((file) => !names.has(file.name)).sort((a, b) => b.bytes - a.bytes);
    const thumbs = total(files) - total(spare);
    let excess = total(files) - this.budget.most;
    const dropped = spare.filter((file) => (excess -= file.bytes) + file.bytes > 0);
    await this.photos.remove(dropped.map((file) => file.name));
    this.held = new Map(files.map((file) => [file.name, file.bytes]));
    return Math.floor((this.budget.ahead - thumbs) / LARGEST_THUMB_BYTES);
  }
}

const LARGEST_THUMB_BYTES = 100_000;
