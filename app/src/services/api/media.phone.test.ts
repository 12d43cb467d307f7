import { installFormDataPatch } from 'expo/src/winter/FormData';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import Networking from 'react-native/Libraries/Network/RCTNetworking';
import PhoneRequest from 'react-native/Libraries/Network/XMLHttpRequest';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: { sendRequest: jest.fn(), addListener: () => ({ remove: () => undefined }) },
}));
jest.mock('axios', () => jest.requireActual('axios/dist/browser/axios.cjs'));

// jest-expo leaves Node's FormData in place, which would hide what a phone's own classes do with a file.
test('an upload reaches the native side as a file part, with the token and no content type of its own', async () => {
  installFormDataPatch(PhoneFormData);
  Object.assign(globalThis, { FormData: PhoneFormData, XMLHttpRequest: PhoneRequest });
  const { shopApi } = require('./shopApi');
  const file = { uri: 'file:///photos/full-abc.jpg', name: 'full-abc.jpg', type: 'image/jpeg' };
  const sent = new Promise((resolve) => Networking.sendRequest.mockImplementation((...call) => resolve(call)));
  void shopApi({ serverUrl: 'https://localhost', token: 'secret' }).media.upload('abc.jpg', file);

  const [method, , url, headers, form] = await sent;
  expect([method, url, headers.authorization, headers['content-type']]).toEqual([
    'POST',
    'https://localhost/media',
    'Bearer secret',
    undefined,
  ]);
  expect(form.getParts()).toMatchObject([
    { fieldName: 'id', string: 'abc' },
    {
      fieldName: 'file',
      uri: file.uri,
      headers: { 'content-type': 'image/jpeg', 'content-disposition': expect.stringContaining('filename=') },
    },
  ]);
});
