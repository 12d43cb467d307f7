import type { ShopChange } from '@quotation/domain/api';
import { RETRY_MS } from '@/config/sync';

export interface LiveListener {
  onChange(change: ShopChange): void;
  /** The socket opened or closed: changes may have been missed, the link may be down, or the token withdrawn. */
  onLinkChange(): void;
}

export interface LiveUpdates {
  /** Connects now, if it is not connected. */
  wake(): void;
  stop(): void;
}

export async function openLiveUpdates(serverUrl: string, token: string, listener: LiveListener): Promise<LiveUpdates> {
  const { io } = await import('./socketClient');
  const socket = io(serverUrl, {
    auth: { token },
    // Long polling would need every request of one device to reach the same server process.
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: RETRY_MS.longest,
  });
  socket.on('shop:changed', listener.onChange).on('connect', listener.onLinkChange).on('disconnect', listener.onLinkChange);
  return {
    wake() {
      if (!socket.connected) socket.disconnect().connect();
    },
    stop: () => socket.off().disconnect(),
  };
}
