import type { DeviceNetwork } from './network.types';

function on(events: string[], listener: () => void): () => void {
  for (const event of events) window.addEventListener(event, listener);
  return () => events.forEach((event) => window.removeEventListener(event, listener));
}

export const deviceNetwork: DeviceNetwork = {
  origin: window.location.origin,
  watchLink: (listener) => on(['online', 'offline'], () => listener(navigator.onLine)),
  watchFocus: (listener) =>
    on(['focus', 'visibilitychange'], () => {
      if (!document.hidden) listener();
    }),
};
