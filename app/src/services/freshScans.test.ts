import { expect, test } from 'vitest';
import { freshScans } from './freshScans';

test('two codes that stay in view count once each, and again after they have been away', () => {
  const isFresh = freshScans();
  const frames = Array.from({ length: 100 }, (_, frame) => ({ code: frame % 2 ? 'b' : 'a', at: frame * 100 }));
  expect(frames.filter(({ code, at }) => isFresh(code, at)).map(({ code }) => code)).toEqual(['a', 'b']);
  expect(isFresh('a', 13_000)).toBe(true);
});
