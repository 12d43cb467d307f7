import type { ReactElement } from 'react';

export interface PagesViewProps {
  html: string;
  /** The width of the document in CSS pixels. It is scaled to fit. */
  width: number;
  label: string;
}

export type PagesViewComponent = (props: PagesViewProps) => ReactElement;
