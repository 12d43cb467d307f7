import type { z } from 'zod';
import type * as Loaded from './schemas';

export type SchemaName = keyof typeof Loaded.SCHEMAS;
export type Parsed<N extends SchemaName> = z.output<(typeof Loaded.SCHEMAS)[N]>;

let loaded: typeof Loaded | undefined;

/** Called after the first screen is drawn, so that the first save waits for no download. */
export async function loadSchemas(): Promise<typeof Loaded> {
  return (loaded ??= await import('./schemas'));
}

/** Gives the input in its clean form, or rejects with a RuleError that lists every bad field. */
export async function validate<N extends SchemaName>(name: N, input: unknown): Promise<Parsed<N>> {
  const { SCHEMAS, parseInput } = await loadSchemas();
  return parseInput<unknown>(SCHEMAS[name], input) as Parsed<N>;
}
