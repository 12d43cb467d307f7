/** Has the browser ask before the page closes or reloads, until the returned function is called. */
export type WarnBeforeUnload = () => () => void;
