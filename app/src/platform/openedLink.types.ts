/** The invitation or reset link that the app was opened with. */
export interface OpenedLink {
  /** The whole link, or '' when there is none. */
  read(): string;
  watch(listener: () => void): () => void;
  /** Takes a spent link out of the address bar, so that the app does not start on it again. */
  forget(): void;
}
