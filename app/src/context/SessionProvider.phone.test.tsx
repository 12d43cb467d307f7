import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { useContext } from 'react';
import { AppState } from 'react-native';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { newId } from '@/services/newId';
import { problemOf } from '@/services/problemOf';
import { testWriter } from '@/testing/renderInShop';
import { StoreContext } from './sessionContexts';
import { SessionProvider } from './SessionProvider';

// The browser tests run the session against the real server. Here canned replies drive the phone's own parts.
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(), setItemAsync: jest.fn() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove: () => undefined })) }));
jest.mock('@/services/sync/liveUpdates', () => ({ openLiveUpdates: () => Promise.reject(new Error('No socket')) }));

const { shop, uid } = testWriter;
const refusal = (status) => [status, { code: 'refused', message: 'No' }];
let vault, requests, answer;

function usualAnswer({ url }) {
  if (url === '/auth/login') return [200, { token: 'secret', uid, shopId: shop.id, role: 'owner' }];
  return [
    200,
    { items: url === '/shops' ? [shop] : [], nextSince: shop.updatedAt, hasMore: false, epoch: 'first', nextBefore: null },
  ];
}

beforeEach(async () => {
  [vault, requests, answer] = [null, [], usualAnswer];
  await AsyncStorage.clear();
  SecureStore.getItemAsync.mockImplementation(async () => vault);
  SecureStore.setItemAsync.mockImplementation(async (_, text) => void (vault = text));
  AppState.addEventListener.mockReturnValue({ remove: () => undefined });
  axios.defaults.adapter = async (config) => {
    requests.push(config);
    const [status, data] = answer(config);
    return { status, data, config, headers: { 'content-type': 'application/json' } };
  };
});

async function launch(phase) {
  const app = renderHook(() => ({ ...useSession(), status: useSyncStatus(), store: useContext(StoreContext) }), {
    wrapper: SessionProvider,
  });
  await waitFor(() => expect(app.result.current.phase).toBe(phase));
  return app;
}

async function signedIn(phase = 'inShop') {
  const app = await launch('signedOut');
  act(() => app.result.current.setServerUrl(' Shop.Example.com/app/ '));
  await act(() => app.result.current.signIn(' Owner@Example.com', 'correct horse'));
  await waitFor(() => expect(app.result.current.phase).toBe(phase));
  return app;
}

function noLink() {
  throw new Error('No link');
}

test('only the secure store holds the token, and the next launch needs no network', async () => {
  (await signedIn()).unmount();
  expect(requests[0].baseURL).toBe('https://shop.example.com');
  expect(vault).toContain('secret');
  expect(vault + JSON.stringify(AsyncStorage.__INTERNAL_MOCK_STORAGE__)).not.toContain('correct horse');
  expect(JSON.stringify(AsyncStorage.__INTERNAL_MOCK_STORAGE__)).not.toContain('secret');

  answer = noLink;
  const { result } = await launch('inShop');
  expect(result.current.account).toEqual({ uid, email: 'owner@example.com', role: 'owner', shopId: shop.id });
  await waitFor(() => expect(result.current.status.offline).toBe(true));
  answer = usualAnswer;
  act(() => Network.addNetworkStateListener.mock.lastCall[0]({ isConnected: true, isInternetReachable: false }));
  await waitFor(() => expect(result.current.status.offline).toBe(false));
});

test("a phone's keychain that outlived the app signs nobody in, and one from before the mark still does", async () => {
  (await signedIn()).unmount();
  await AsyncStorage.removeItem('installed');
  (await launch('inShop')).unmount();
  await AsyncStorage.clear();
  expect(vault).toContain('secret');
  await launch('signedOut');
});

test('signing in says what is wrong with the address or the link', async () => {
  const { result } = await launch('signedOut');
  const signIn = () => result.current.signIn('owner@example.com', 'correct horse').catch(problemOf);
  expect((await signIn()).fieldErrors).toHaveProperty('serverUrl');
  act(() => result.current.setServerUrl('shop.example.com'));
  answer = noLink;
  expect((await signIn()).message).toBe("Can't reach server, try again");
});

test('a 401 returns to Sign in, clears the shop and keeps the unsent write', async () => {
  const { result } = await signedIn();
  answer = () => refusal(401);
  await act(() => result.current.store.create('customers', { id: newId(), name: 'Meera' }));
  await waitFor(() =>
    expect(result.current).toMatchObject({ phase: 'signedOut', expired: true, serverUrl: 'https://shop.example.com' }),
  );
  await waitFor(() => expect(JSON.stringify(AsyncStorage.__INTERNAL_MOCK_STORAGE__)).not.toContain('Test Tiles'));
  expect(JSON.stringify(AsyncStorage.__INTERNAL_MOCK_STORAGE__)).toContain('Meera');
  expect(vault).not.toContain('secret');
});

test('an account without a shop finds the one that it gained elsewhere when the app comes to the front', async () => {
  answer = ({ url }) => (url === '/auth/login' ? [200, { token: 'secret', uid, shopId: null, role: null }] : refusal(403));
  const { result } = await signedIn('noShop');
  answer = (request) =>
    request.url === `/members/${uid}` ? [200, { uid, shopId: shop.id, role: 'sales' }] : usualAnswer(request);
  act(() => AppState.addEventListener.mock.lastCall[1]('active'));
  await waitFor(() => expect(result.current).toMatchObject({ phase: 'inShop', account: { role: 'sales' } }));
});
