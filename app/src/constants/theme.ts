export const palette = {
  accent: '#346556',
  accentTint: '#EEF6F4',
  accentShade: '#1A322B',
  accentPale: '#B9CEC7',
  onAccent: '#FFFFFF',
  onAccentMuted: '#DCEBE6',
  ring: 'rgba(255, 255, 255, 0.08)',
  page: '#F4F7F5',
  card: '#FFFFFF',
  hairline: '#E5ECE9',
  fieldEdge: '#CBD6D2',
  fieldFill: '#FAFAFA',
  track: '#EDF2F0',
  ink: '#0D0F0E',
  inkMiddle: '#3A4844',
  inkMuted: '#5F6A66',
  danger: '#B91C1C',
  bar: '#1C1C1E',
  barIdle: '#A1A1A6',
  barActive: '#FFFFFF',
  scrim: 'rgba(13, 15, 14, 0.45)',
  black: '#000000',
} as const;

/** Text on its fill. Each pair passes WCAG AA. */
export const tones = {
  grey: { text: '#4B5563', fill: '#F3F4F6' },
  amber: { text: '#92400E', fill: '#FEF3C7' },
  green: { text: '#166534', fill: '#DCFCE7' },
  red: { text: '#B91C1C', fill: '#FEE2E2' },
  blue: { text: '#1D4ED8', fill: '#DBEAFE' },
  accent: { text: palette.accent, fill: palette.accentTint },
} as const;

export type Tone = keyof typeof tones;

export const radii = { field: 8, button: 12, card: 14, sheet: 20, round: 999 } as const;
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const shadows = { card: '0 1px 3px rgba(13, 15, 14, 0.05)', floating: '0 6px 16px rgba(13, 15, 14, 0.25)' } as const;

export const sizes = {
  /** The least that a thumb can hit. */
  target: 44,
  mainButton: 50,
  tabBar: 62,
  fab: 56,
  /** From this width the tab bar is a side rail. */
  wide: 1024,
  /** Forms and details are no wider than this. */
  column: 760,
} as const;

export const fonts = { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', heavy: 'Inter-ExtraBold' } as const;

/** How far the phone's text size setting may enlarge text. */
export const LARGEST_TEXT = 1.6;

export const typeScale = {
  hero: { fontFamily: fonts.heavy, fontSize: 36, lineHeight: 44 },
  display: { fontFamily: fonts.heavy, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: fonts.heavy, fontSize: 16, lineHeight: 22 },
  amount: { fontFamily: fonts.heavy, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  prose: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 17 },
  caps: { fontFamily: fonts.heavy, fontSize: 12, lineHeight: 17, letterSpacing: 0.5, textTransform: 'uppercase' },
} as const;
