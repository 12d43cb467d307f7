import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { PULL_EVERY_MS } from '@/config/sync';
import { appShell } from '@/platform/appShell';
import { deviceNetwork } from '@/platform/network';
import { showToast } from '@/services/prompts';
import { sessionActions } from '@/services/session/sessionActions';
import { SessionKeeper, type SessionState } from '@/services/session/SessionKeeper';
import type { DeviceStore } from '@/services/sync/DeviceStore';
import { loadSchemas } from '@/services/validation/validate';
import { useStoreValue } from './useStoreValue';
import { SessionContext, StoreContext, type SessionValue } from './sessionContexts';

/** Long enough for the first screen to be drawn before the rest of the app is fetched. */
const WARM_UP_DELAY_MS = 300;

function warmUp(): void {
  // If this fails, the first save tries again and reports it.
  loadSchemas().catch(() => undefined);
  void appShell.keepOnDevice((restart) => showToast('A new version is ready', { action: { label: 'Reload', onPress: restart } }));
}

function newQueryClient(): QueryClient {
  // A screen that needs the server says at once that it is out of reach, rather than waiting for a link or retrying unseen.
  const atOnce = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: atOnce, mutations: atOnce } });
}

function phaseOf({ known, login }: SessionState, entered: boolean): SessionValue['phase'] {
  if (!known) return 'starting';
  if (!login) return 'signedOut';
  if (!login.account.shopId) return 'noShop';
  return entered ? 'inShop' : 'starting';
}

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const [keeper] = useState(() => new SessionKeeper());
  const [queries] = useState(newQueryClient);
  const [hurried, setHurried] = useState<DeviceStore | null>(null);
  const actions = useMemo(() => sessionActions(keeper), [keeper]);
  const state = useSyncExternalStore(keeper.subscribe, () => keeper.state);
  const { store, login } = state;
  const hasShop = useStoreValue(store, (open) => open.rows('shops').length > 0) ?? false;
  const synced = useStoreValue(store, (open) => open.status().firstSync === null);
  const offline = useStoreValue(store, (open) => open.status().offline);
  // Following a link signs a user in without their typing an address.
  const listedEmail = useStoreValue(store, (open) => open.row('members', open.replica.owner.uid)?.email);
  const phase = phaseOf(state, hasShop && (synced || hurried === store));

  const drawn = phase !== 'starting';

  useEffect(() => keeper.start(), [keeper]);

  useEffect(() => {
    if (!drawn) return undefined;
    const timer = setTimeout(warmUp, WARM_UP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [drawn]);

  useEffect(() => {
    if (store) void appShell.protectStorage();
  }, [store]);

  // One user's answers from the server are never shown to the next.
  useEffect(() => (store ? () => queries.clear() : undefined), [queries, store]);

  useEffect(() => {
    if (offline === false) void queries.refetchQueries({ type: 'active', predicate: (query) => query.state.status === 'error' });
  }, [queries, offline]);

  useEffect(() => {
    if (phase !== 'noShop') return undefined;
    const look = (): void => void actions.findShop().catch(() => undefined);
    const timer = setInterval(look, PULL_EVERY_MS);
    const stopWatching = deviceNetwork.watchFocus(look);
    look();
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [actions, phase]);

  const account = useMemo(
    () => login && { ...login.account, email: login.account.email || (listedEmail ?? '') },
    [login, listedEmail],
  );
  const session = useMemo<SessionValue>(
    () => ({
      ...actions,
      phase,
      account,
      serverUrl: state.serverUrl,
      asksForServer: deviceNetwork.origin === null,
      expired: state.expired,
      openProblem: state.openProblem,
      retryStart: () => (store ? store.refresh() : keeper.reload()),
      skipFirstSync: hasShop ? () => setHurried(store) : null,
    }),
    [actions, phase, account, state, store, keeper, hasShop],
  );

  return (
    <QueryClientProvider client={queries}>
      <SessionContext value={session}>
        <StoreContext value={store}>{children}</StoreContext>
      </SessionContext>
    </QueryClientProvider>
  );
}
