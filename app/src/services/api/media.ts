import { UPLOAD_TIMEOUT_MS } from '@/config/server';
import type { FormFile } from '@/platform/photoFiles.types';
import type { Call } from './client';

/** A slow photo does not mean that the device is offline, so these calls are quiet. */
export interface MediaApi {
  upload(path: string, file: FormFile): Promise<{ path: string }>;
  download(path: string, size: 'thumb' | 'full'): Promise<ArrayBuffer>;
}

export function mediaApi(call: Call): MediaApi {
  return {
    upload(path, file) {
      const data = new FormData();
      data.append('id', path.replace(/\.jpg$/, ''));
      data.append('file', file as Blob, path);
      return call({ method: 'POST', url: '/media', data, timeout: UPLOAD_TIMEOUT_MS, quiet: true });
    },
    download: (path, size) =>
      call({
        url: `/media/${encodeURIComponent(path)}`,
        responseType: 'arraybuffer',
        quiet: true,
        ...(size === 'thumb' ? { params: { size } } : { timeout: UPLOAD_TIMEOUT_MS }),
      }),
  };
}
