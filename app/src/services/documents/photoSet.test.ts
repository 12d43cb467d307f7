import { afterEach, expect, test, vi } from 'vitest';
import type { DocumentPhoto } from '@/platform/documentPhoto';
import { gatherPhotos } from './photoSet';

vi.mock('@/platform/shrinkJpeg', () => ({ shrinkJpeg: () => Promise.reject(new Error('Not a picture')) }));
afterEach(() => void vi.useRealTimers());

const PHOTO = { src: 'blob:photo', bytes: 20_000 };
const storeWith = (forDocument: (path: string) => Promise<DocumentPhoto | null>, offline = false) => ({
  photos: { forDocument },
  status: () => ({ offline }),
});

test('it waits ten seconds for a photo, no longer, and tells of each one that arrives', async () => {
  vi.useFakeTimers();
  const arrivals: Record<string, number> = { near: 0, slow: 9_999, late: 10_001 };
  const forDocument = (path: string) => new Promise<DocumentPhoto>((resolve) => setTimeout(resolve, arrivals[path], PHOTO));
  const told: number[] = [];
  const gathering = gatherPhotos(Object.keys(arrivals), storeWith(forDocument), ({ done }) => told.push(done));
  await vi.advanceTimersByTimeAsync(10_000);
  expect([...(await gathering).keys()]).toEqual(['near', 'slow']);
  await vi.runAllTimersAsync();
  expect(told).toEqual([0, 1, 2]);
});

test('a photo that the server does not have yet is asked for again', async () => {
  vi.useFakeTimers();
  const forDocument = vi.fn().mockResolvedValueOnce(null).mockResolvedValue(PHOTO);
  const gathering = gatherPhotos(['late'], storeWith(forDocument), () => undefined);
  await vi.runAllTimersAsync();
  expect((await gathering).get('late')).toBe(PHOTO);
});

test('offline, a photo that is absent, unreadable or damaged costs only itself', async () => {
  const answers: Record<string, () => Promise<DocumentPhoto | null>> = {
    good: async () => PHOTO,
    absent: async () => null,
    unreadable: () => Promise.reject(new Error('Storage failed')),
    damaged: async () => ({ ...PHOTO, bytes: 2_000_000 }),
  };
  const photos = await gatherPhotos(
    Object.keys(answers),
    storeWith((path) => answers[path]!(), true),
    () => undefined,
  );
  expect([...photos]).toEqual([['good', PHOTO]]);
});
