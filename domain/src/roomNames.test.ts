import { expect, test } from 'vitest';
import { nextRoomName, sameRoom, suggestedRooms } from './roomNames';

test('a room is the same whatever its letter case and spacing', () => {
  expect(sameRoom(' living  ROOM ', 'Living room')).toBe(true);
  expect(sameRoom('Bathroom 1', 'Bathroom 2')).toBe(false);
});

test.each([
  ['Kitchen', [], 'Kitchen'],
  ['Bathroom', ['bathroom'], 'Bathroom 2'],
  ['Bathroom', ['Bathroom 1'], 'Bathroom 2'],
  ['Bathroom 1', ['Bathroom 1', 'Bathroom 2'], 'Bathroom 3'],
])('%s among %j becomes %s', (name, taken, next) => {
  expect(nextRoomName(name, taken)).toBe(next);
});

test('a second bathroom is suggested, and a second kitchen is not', () => {
  expect(suggestedRooms(['Kitchen', 'Bathroom']).slice(0, 3)).toEqual(['Living room', 'Bathroom 2', 'Bedroom']);
});
