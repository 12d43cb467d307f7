/** Sizes past which input is refused. Ranges of numbers are in numberRules.ts. */
export const LIMITS = {
  lines: 500,
  measuredParts: 50,
  name: 200,
  notes: 4000,
  address: 500,
  phone: 40,
  prefix: 20,
  email: 254,
  passwordMin: 8,
  passwordMax: 200,
  photosPerProduct: 5,
  photoBytes: 1024 * 1024,
  photoEdge: 1600,
  thumbEdge: 400,
  bodyBytes: 2 * 1024 * 1024,
  total: 1e12,
} as const;
