import type { AppShell } from './appShell.types';
import { deviceNetwork } from './network.web';

const SCOPE = '/app/';
const scripts = [...document.scripts].map((script) => script.src).filter(Boolean);

export const appShell: AppShell = {
  async keepOnDevice(onNewVersion) {
    // A private window may have no service workers, and the development server builds none.
    const workers = navigator.serviceWorker;
    if (__DEV__ || !workers) return;
    const introduce = (): void => workers.controller?.postMessage(scripts);
    workers.onmessage = () => onNewVersion(() => window.location.reload());
    workers.oncontrollerchange = introduce;
    introduce();
    // Registering again is how a failed first download is retried, and `update` how a page that is never closed hears of a release.
    const install = (): Promise<unknown> =>
      workers
        .register(`${SCOPE}serviceWorker.js`, { scope: SCOPE })
        .then((registration) => registration.update())
        .catch(() => undefined);
    deviceNetwork.watchFocus(install);
    deviceNetwork.watchLink(install);
    await install();
  },
  async protectStorage() {
    await navigator.storage.persist().catch(() => undefined);
  },
};
