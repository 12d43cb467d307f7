import { afterEach, expect, test, vi } from 'vitest';
import { gatherPhotos } from './photoSet';

vi.mock('@/platform/shrinkJpeg', () => ({ shrinkJpeg: () => Promise.reject(new Error('Not a picture')) }));
afterEach(() => void vi.useRealTimers());

const storeWith = (thumbBase64: (path: string) => Promise<string | null>, offline = false) => ({
  photos: { thumbBase64 },
  status: () => ({ offline }),
});

test('it waits ten seconds for a photo, no longer, and tells of each one that arrives', async () => {
  vi.useFakeTimers();
  const arrivals: Record<string, number> = { near: 0, slow: 9_999, late: 10_001 };
  const thumbBase64 = (path: string) => new Promise<string>((resolve) => setTimeout(resolve, arrivals[path], `${path} bytes`));
  const told: number[] = [];
  const gathering = gatherPhotos(Object.keys(arrivals), storeWith(thumbBase64), ({ done }) => told.push(done));
  await vi.advanceTimersByTimeAsync(10_000);
  expect([...(await gathering).keys()]).toEqual(['near', 'slow']);
  await vi.runAllTimersAsync();
  expect(told).toEqual([0, 1, 2]);
});

test('a photo that the server does not have yet is asked for again', async () => {
  vi.useFakeTimers();
  const thumbBase64 = vi.fn().mockResolvedValueOnce(null).mockResolvedValue('bytes');
  const gathering = gatherPhotos(['late'], storeWith(thumbBase64), () => undefined);
  await vi.runAllTimersAsync();
  expect((await gathering).get('late')).toBe('bytes');
});

test('offline, a photo that is absent, unreadable or damaged costs only itself', async () => {
  const answers: Record<string, () => Promise<string | null>> = {
    good: async () => 'bytes',
    absent: async () => null,
    unreadable: () => Promise.reject(new Error('Storage failed')),
    damaged: async () => 'x'.repeat(2_000_000),
  };
  const photos = await gatherPhotos(
    Object.keys(answers),
    storeWith((path) => answers[path]!(), true),
    () => undefined,
  );
  expect([...photos]).toEqual([['good', 'bytes']]);
});
