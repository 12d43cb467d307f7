import type { LinkingOptions } from '@react-navigation/native';

/** The link that the app was opened with. */
export interface OpenedLink {
  /** The whole invitation or reset link, or '' when there is none. */
  read(): string;
  watch(listener: () => void): () => void;
  /** Takes a spent link out of the address bar, so that the app does not start on it again. */
  forget(): void;
  /** Where navigation gets a phone's links. The web's come from the address bar. */
  source: Pick<LinkingOptions<object>, 'getInitialURL' | 'subscribe'>;
}
