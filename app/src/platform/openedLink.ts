import type { OpenedLink } from './openedLink.types';

/** Each shop has its own server, whose links a phone gives to the browser. In the app they are pasted. */
export const openedLink: OpenedLink = { read: () => '', watch: () => () => undefined, forget: () => undefined };
