import type { OpenedLink } from './openedLink.types';

const LINK_PAGE = /(invite|reset)$/;

export const openedLink: OpenedLink = {
  read: () => (location.hash.startsWith('#token=') ? location.href : ''),
  watch(listener) {
    window.addEventListener('hashchange', listener);
    return () => window.removeEventListener('hashchange', listener);
  },
  forget: () => history.replaceState(history.state, '', location.pathname.replace(LINK_PAGE, '')),
  source: {},
};
