import { expect, test } from 'vitest';
import { findAccountLink, linkToken } from './accountLink';

test.each([
  ['https://shop.example.com/app/invite#token=aB_3-x', 'https://shop.example.com'],
  ['  https://shop.example.com:8443/tiles/app/invite#token=aB_3-x\n', 'https://shop.example.com:8443/tiles'],
  ['Join Test Tiles: <https://shop.example.com/app/invite#token=aB_3-x>. See you!', 'https://shop.example.com'],
  ['shop.example.com/app/invite#token=aB_3-x', 'shop.example.com'],
])('finds the link in %j', (pasted, serverUrl) => {
  expect(findAccountLink(pasted)).toEqual({ serverUrl, purpose: 'invite', token: 'aB_3-x' });
});

test('says what is wrong with a cut link or one of the other kind', () => {
  expect(() => linkToken('https://shop.example.com/app/invite', 'invite')).toThrow('Paste the whole link');
  expect(() => linkToken('https://shop.example.com/app/reset#token=a', 'invite')).toThrow('a password reset link, not an invite');
});
