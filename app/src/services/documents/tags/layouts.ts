/** Label stock, in millimetres. */
export interface TagLayout {
  title: string;
  page: { width: number; height: number };
  label: { width: number; height: number };
  /** Where the first label starts. */
  origin: { left: number; top: number };
  /** From one label's left edge to the next one's. Rows touch. */
  across: number;
  columns: number;
  rows: number;
}

export const TAG_LAYOUTS = {
  sheet: {
    title: 'A4, 24 labels',
    page: { width: 210, height: 297 },
    label: { width: 63.5, height: 33.9 },
    origin: { left: 7.2, top: 12.9 },
    across: 66,
    columns: 3,
    rows: 8,
  },
  roll: {
    title: 'Roll, 50 × 25 mm',
    page: { width: 50, height: 25 },
    label: { width: 50, height: 25 },
    origin: { left: 0, top: 0 },
    across: 50,
    columns: 1,
    rows: 1,
  },
} as const satisfies Record<string, TagLayout>;

/** 50 sheets. Many more would hold up the device for minutes. */
export const MOST_TAGS = 1200;
