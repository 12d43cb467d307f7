import type { Problem } from '@quotation/domain/errors';
import pLimit from 'p-limit';
import type { PhotoFiles } from '@/platform/photoFiles.types';
import { ApiError } from '@/services/api/ApiError';
import type { MediaApi } from '@/services/api/media';
import { problemOf } from '@/services/problemOf';
import type { Replica } from './replica';
import type { PhotoSize, WriteState } from './types';
import { failedWith, SYNCED, WAITING } from './writeStates';

const AT_ONCE = 2;

export function photoFileName(path: string, size: PhotoSize): string {
  return `${size}-${path}`;
}

/** Photos on their way to the server. Each goes by itself, and two tabs that both send one do no harm. */
export class Uploads {
  private readonly limit = pLimit(AT_ONCE);
  private readonly running = new Map<string, Promise<boolean>>();
  /** Tries that failed while the link was up. They show as failed, and are also tried again unasked. */
  private readonly stumbles = new Map<string, Problem>();

  constructor(
    private readonly replica: Replica,
    private readonly files: PhotoFiles,
    private readonly api: MediaApi,
    private readonly isOffline: () => boolean,
    private readonly onChange: () => void,
  ) {}

  state(path: string): WriteState {
    const upload = this.replica.uploads.get(path);
    if (!upload) return SYNCED;
    const problem = upload.problem ?? (this.isOffline() ? undefined : this.stumbles.get(path));
    return problem ? failedWith(problem) : WAITING;
  }

  /** True when none is left waiting. */
  async sendAll(): Promise<boolean> {
    const waiting = this.replica.uploads.all().filter(([, upload]) => !upload.problem);
    // Those that stumbled go last, so that they do not keep the others from their turn.
    waiting.sort(([a], [b]) => Number(this.stumbles.has(a)) - Number(this.stumbles.has(b)));
    return (await Promise.all(waiting.map(([path]) => this.send(path)))).every(Boolean);
  }

  send(path: string): Promise<boolean> {
    const attempt = this.running.get(path) ?? this.limit(() => this.attempt(path)).finally(() => this.running.delete(path));
    this.running.set(path, attempt);
    return attempt;
  }

  private async attempt(path: string): Promise<boolean> {
    const { ledger, uploads } = this.replica;
    if (this.isOffline()) return false;
    this.stumbles.delete(path);
    this.onChange();
    try {
      const problem = await this.upload(path);
      await ledger.transact(async () => {
        if (uploads.get(path)) await ledger.commit([[problem ? uploads.put(path, { problem }) : uploads.drop(path)]]);
      });
      return true;
    } catch (error) {
      this.stumbles.set(path, { code: 'upload_failed', message: problemOf(error).message });
      this.onChange();
      return false;
    }
  }

  /** Gives the server's refusal, if any. A restored server is offered photos of which the device may hold a thumbnail or nothing. */
  private async upload(path: string): Promise<Problem | undefined> {
    const file =
      (await this.files.formFile(photoFileName(path, 'full'))) ?? (await this.files.formFile(photoFileName(path, 'thumb')));
    try {
      if (file) await this.api.upload(path, file);
      return undefined;
    } catch (error) {
      if (!(error instanceof ApiError && error.refused)) throw error;
      // A stored photo never changes, so a taken name means that it is there.
      return error.status === 409 ? undefined : { code: error.code, message: error.message };
    }
  }
}
