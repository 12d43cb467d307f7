import type { z } from 'zod';
import { invalid, type FieldErrors, type RuleError } from '../errors';

export function refusalOf(error: z.ZodError): RuleError {
  const errors: FieldErrors = {};
  for (const issue of error.issues) errors[issue.path.join('.')] ??= issue.message;
  const first = error.issues[0];
  return invalid(first?.path.join('.') || undefined, first?.message ?? 'Invalid input', errors);
}

/** Throws a RuleError that lists every bad field. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (!result.success) throw refusalOf(result.error);
  return result.data;
}
