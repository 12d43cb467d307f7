import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import type { OpenedLink } from './openedLink.types';

export const openedLink: OpenedLink = {
  // Each shop has its own server, whose invitations and resets a phone gives to the browser. In the app they are pasted.
  read: () => '',
  watch: () => () => undefined,
  forget: () => undefined,
  // Navigation starts anew at each sign-in. Left alone it would open the launch link every time, and miss one that
  // came while the shop was opening.
  source: {
    getInitialURL() {
      const url = getLinkingURL();
      clearInitialURL();
      return url;
    },
    subscribe(listener) {
      const subscription = addEventListener('url', ({ url }) => {
        clearInitialURL();
        listener(url);
      });
      return () => subscription.remove();
    },
  },
};
