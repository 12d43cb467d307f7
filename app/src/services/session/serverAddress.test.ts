import { expect, test } from 'vitest';
import { serverAddress } from './serverAddress';

test.for([
  'shop.example.com',
  ' Shop.Example.com/ ',
  'HTTPS://shop.example.com:443',
  'https://shop.example.com/app/',
  'shop.example.com/app',
  'https://shop.example.com/app/invite#token',
  'https://shop.example.com/?from=mail',
])('%j is one server', (typed) => {
  expect(serverAddress(typed, false)).toBe('https://shop.example.com');
});

test('a port and a path in front of the app are kept', () => {
  expect(serverAddress('example.com:8443/tiles/app/home', false)).toBe('https://example.com:8443/tiles');
  expect(serverAddress('[::1]:8443/apples', false)).toBe('https://[::1]:8443/apples');
});

test('only a development build takes http, and assumes it for a server nearby', () => {
  expect(() => serverAddress('http://192.168.1.5:3000', false)).toThrow(/https:\/\//);
  expect(serverAddress('192.168.1.5:3000', false)).toBe('https://192.168.1.5:3000');
  expect(serverAddress('192.168.1.5:3000', true)).toBe('http://192.168.1.5:3000');
  expect(serverAddress('shop.example.com', true)).toBe('https://shop.example.com');
});

test.for(['', ' ', 'two words', 'ftp://example.com', 'https://', 'user@example.com', 'example.com:99999'])(
  '%j is refused on the field',
  (typed) => {
    expect(() => serverAddress(typed, true)).toThrow(expect.objectContaining({ field: 'serverUrl' }));
  },
);
