import type { Records, Resource } from '@quotation/domain/api';
import type { Role } from '@quotation/domain/permissions';
import type { Member } from '@quotation/domain/records/member';
import type { Writer } from '@quotation/domain/records/record';
import { newShop } from '@quotation/domain/records/shop';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { useContext, useEffect, type ComponentType, type ReactElement } from 'react';
import { PromptHost } from '@/components/ui/PromptHost';
import { StoreContext } from '@/context/sessionContexts';
import { SessionProvider } from '@/context/SessionProvider';
import { useSession } from '@/hooks/useSession';
import { deviceNetwork } from '@/platform/network';
import { tokenVault } from '@/platform/tokenVault';
import { writeSession } from '@/services/session/savedSession';
import { thisDevice } from '@/services/session/thisDevice';
import { replicaOf } from '@/services/sync/replica';
import { RESOURCES } from '@/services/sync/resources';
import type { ShopStore } from '@/services/sync/types';

const OPENED = '2027-01-01T04:30:00.000Z';
const OWNER = {
  serverUrl: 'https://localhost',
  shopId: '7e570000-0000-4000-8000-000000000001',
  uid: '7e570000-0000-4000-8000-000000000002',
};

/** For making rows with the domain's functions: `newProduct({ id: newId(), name, price }, testWriter)`. */
export const testWriter: Writer = {
  shop: newShop({ id: OWNER.shopId, name: 'Test Tiles', taxPct: 18 }, OPENED),
  uid: OWNER.uid,
  now: new Date().toISOString(),
};

export interface ShopSetUp {
  role?: Role;
  /** What the device has had from the server. Test Tiles and the signed-in member are there unless given. */
  rows?: { [R in Resource]?: Records[R][] };
}

/** Leaves the phone signed in and fully synced, with no network. Whatever is then rendered in a SessionProvider finds the shop. */
export async function signInOffline({ role = 'owner', rows }: ShopSetUp = {}): Promise<void> {
  let vault: string | null = null;
  jest.spyOn(tokenVault, 'read').mockImplementation(async () => vault);
  jest.spyOn(tokenVault, 'write').mockImplementation(async (text) => void (vault = text));
  jest.spyOn(deviceNetwork, 'watchLink').mockReturnValue(() => undefined);
  jest.spyOn(deviceNetwork, 'watchFocus').mockReturnValue(() => undefined);
  axios.defaults.adapter = () => Promise.reject(new Error('No link'));
  await AsyncStorage.clear();

  const { uid, shopId, serverUrl } = OWNER;
  const email = `${role}@example.com`;
  const member: Member = { id: uid, uid, shopId, role, email, status: 'active', createdAt: OPENED, updatedAt: OPENED };
  const held = { shops: [testWriter.shop], members: [member], ...rows };
  const { ledger, cache, cursors } = replicaOf(thisDevice, OWNER, () => undefined);
  await ledger.transact(() =>
    ledger.commit([
      ...RESOURCES.flatMap((resource) => cache.change(resource, held[resource] ?? [])),
      RESOURCES.map((resource) => cursors.put(resource, { epoch: 'first', since: OPENED, ready: true })),
    ]),
  );
  await writeSession({ serverUrl, login: { token: 'token', account: { uid, email, role, shopId } } });
}

export async function renderWithSession(content: ReactElement): Promise<ShopStore> {
  const opened: { store?: ShopStore | null } = {};
  function Content(): ReactElement | null {
    const store = useContext(StoreContext);
    useEffect(() => void (opened.store = store), [store]);
    return useSession().phase === 'starting' ? null : content;
  }
  render(
    <SessionProvider>
      <Content />
      <PromptHost />
    </SessionProvider>,
  );
  await waitFor(() => expect(opened.store?.status().offline).toBe(true), { timeout: 20_000 });
  // The store tells of a burst of changes a moment later.
  await act(() => opened.store!.refresh());
  return opened.store!;
}

const Stack = createNativeStackNavigator();

/** Renders one screen, signed in and offline. `went` lists the navigation actions that led away from it. */
export async function renderInShop(
  Screen: ComponentType<never>,
  { params, ...setUp }: ShopSetUp & { params?: object } = {},
): Promise<{ store: ShopStore; went: { type: string; payload?: object }[] }> {
  const went: { type: string; payload?: object }[] = [];
  function OneScreen(): ReactElement | null {
    if (useSession().phase !== 'inShop') return null;
    return (
      <NavigationContainer onUnhandledAction={(action) => went.push(action)}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="UnderTest" component={Screen as ComponentType} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
    );
  }
  await signInOffline(setUp);
  return { store: await renderWithSession(<OneScreen />), went };
}
