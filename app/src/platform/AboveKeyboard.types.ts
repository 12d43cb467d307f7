import type { ReactElement, ReactNode } from 'react';

/** Fills the window, less the on-screen keyboard. It must sit at the window's top. */
export type AboveKeyboardView = (props: { children: ReactNode }) => ReactElement;
