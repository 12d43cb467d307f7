import type { Resource, ShopChange } from '@quotation/domain/api';
import { PULL_EVERY_MS, RETRY_MS } from '@/config/sync';
import type { DeviceNetwork } from '@/platform/network.types';
import { coalesced } from './coalesced';
import { scopeOf } from './device';
import type { DeviceStore } from './DeviceStore';
import { openLiveUpdates, type LiveUpdates } from './liveUpdates';
import { perResource } from './resources';
import { ThumbnailFetcher } from './ThumbnailFetcher';

/** A burst of hints, as when a colleague's queue replays, costs one pull in this time. */
const HINT_GAP_MS = 200;
/** 800 a minute at most, so that a user's three devices together stay under the server's rate limit. */
const THUMBNAIL_GAP_MS = 75;

function pause(ms: number): Promise<void> {
  return new Promise((resume) => setTimeout(resume, ms));
}

/** Decides when the store talks to the server. Returns the way to stop. */
export function keepInSync(store: DeviceStore, network: Omit<DeviceNetwork, 'origin'>, token: string): () => void {
  const { exchange, replica } = store;
  const thumbnails = new ThumbnailFetcher(replica, store.photos);
  let stopped = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retrying = false;
  let live: Promise<LiveUpdates | undefined> | undefined;

  function syncIn(ms: number): void {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(syncNow, ms);
  }

  function retryUnless(finished: boolean): void {
    if (finished || retrying) return;
    retrying = true;
    // The spread keeps a showroom's devices from all returning in the same instant.
    syncIn(Math.min(RETRY_MS.first * 2 ** failures++, RETRY_MS.longest) * (0.75 + Math.random() / 4));
  }

  // A failure here costs only a later download, when the photo is shown.
  const fetchThumbnails = coalesced(() =>
    thumbnails.run(() => pause(THUMBNAIL_GAP_MS).then(() => !stopped && !store.status().offline)).catch(() => undefined),
  );

  async function listenLive(): Promise<void> {
    if (live) return (await live)?.wake();
    live = openLiveUpdates(replica.owner.serverUrl, token, { onChange: hinted, onLinkChange: syncNow }).catch(() => {
      live = undefined;
      return undefined;
    });
  }

  async function syncNow(): Promise<void> {
    if (stopped) return;
    retrying = false;
    syncIn(PULL_EVERY_MS);
    const finished = await exchange.syncAll();
    if (stopped) return;
    retryUnless(finished);
    if (store.status().offline) return;
    void listenLive();
    void fetchThumbnails();
    const uploaded = await store.uploads.sendAll();
    retryUnless(uploaded);
    if (finished && uploaded) failures = 0;
  }

  const pullSoon = perResource((resource: Resource) =>
    coalesced(async () => {
      if (stopped) return;
      retryUnless(await exchange.pull(resource));
      if (resource === 'products' || resource === 'shops') void fetchThumbnails();
      await pause(HINT_GAP_MS);
    }),
  );

  function hinted({ resource }: ShopChange): void {
    if (Object.hasOwn(pullSoon, resource)) void pullSoon[resource]();
  }

  function send(): void {
    if (store.status().offline) return void syncNow();
    void exchange.send().then(retryUnless);
    void store.uploads.sendAll().then(retryUnless);
  }

  const stops = [
    network.watchFocus(syncNow),
    network.watchLink((up) => {
      failures = 0;
      if (!up) store.setOffline(true);
      void syncNow();
    }),
    // A failed read is shown by the next write, which makes the same read.
    replica.device.tabs?.listen(
      scopeOf(replica.owner),
      coalesced(() => store.load().catch(() => undefined)),
    ),
  ];
  store.onQueued = send;
  void syncNow();

  return () => {
    stopped = true;
    store.onQueued = undefined;
    clearTimeout(timer);
    for (const stop of stops) stop?.();
    void live?.then((updates) => updates?.stop());
  };
}
