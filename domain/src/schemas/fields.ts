import { z } from 'zod';
import { LIMITS } from '../limits';
import { numberProblem, type NumberKind } from '../numberRules';

// zod is large, so only this folder imports it, and the app loads the folder after its first screen.

function missingOr(label: string, expected: string): { error: (issue: { input?: unknown }) => string } {
  return {
    error: ({ input }) => (input === undefined || input === null ? `${label} is required` : `${label} must be ${expected}`),
  };
}

export function text(label: string, max: number): z.ZodString {
  return z
    .string(missingOr(label, 'text'))
    .trim()
    .max(max, { error: `${label} can have at most ${max.toLocaleString('en-US')} characters`, abort: true })
    .refine((value) => !value.includes('\0'), `${label} cannot contain a NUL character`);
}

export function requiredText(label: string, max: number = LIMITS.name): z.ZodString {
  return text(label, max).min(1, `${label} is required`);
}

/** Blank and null both clear the field. */
export function clearableText(label: string, max: number = LIMITS.name): z.ZodType<string | null, string | null> {
  return text(label, max)
    .nullable()
    .transform((value) => value || null);
}

/** For a line's fields, where null and blank mean the same as absent. */
export function omissible<T, I>(schema: z.ZodType<T, I>): z.ZodOptional<z.ZodType<T | undefined, I | null>> {
  return schema
    .nullable()
    .transform((value) => (value === null || value === '' ? undefined : value))
    .optional();
}

export function anyNumber(label: string): z.ZodNumber {
  return z.number(missingOr(label, 'a number'));
}

export function number(label: string, kind: NumberKind): z.ZodNumber {
  return anyNumber(label).check((context) => {
    const message = numberProblem(context.value, kind, label);
    if (message) context.issues.push({ code: 'custom', message, input: context.value });
  });
}

export function flag(label: string): z.ZodBoolean {
  return z.boolean(missingOr(label, 'true or false'));
}

/** Letter case and outer spaces do not matter. */
export function oneOf<const T extends readonly string[]>(label: string, values: T): z.ZodType<T[number], string> {
  const tidied = (value: string): string => (typeof value === 'string' ? value.trim().toLowerCase() : value);
  return z.preprocess(tidied, z.enum(values, missingOr(label, `one of ${values.join(', ')}`)));
}

/** Refuses a list past its limit before reading any of its items. */
export function list<T, I>(item: z.ZodType<T, I>, max: number, tooMany: string): z.ZodType<T[], unknown> {
  return z.preprocess((value, context) => {
    if (Array.isArray(value) && value.length > max) context.issues.push({ code: 'custom', message: tooMany, input: value });
    return value;
  }, z.array(item).max(max));
}

export function uuid(label: string = 'The id'): z.ZodGUID {
  return z.guid(missingOr(label, 'a UUID')).toLowerCase();
}

export function calendarDate(label: string): z.ZodISODate {
  return z.iso
    .date(missingOr(label, 'a date such as 2027-01-31'))
    .refine((date) => date >= '2000' && date < '3000', `${label} must be between the years 2000 and 2999`);
}

/** Any offset is taken, and stored as UTC. */
export function instant(label: string): z.ZodType<string, string> {
  return z.iso
    .datetime({ offset: true, ...missingOr(label, 'an ISO 8601 timestamp') })
    .refine((value) => value >= '1969' && value < '9999', `${label} must be between the years 1970 and 9998`)
    .transform((value) => new Date(value).toISOString());
}

export function email(label: string = 'E-mail'): z.ZodString {
  return requiredText(label, LIMITS.email)
    .toLowerCase()
    .regex(z.regexes.html5Email, `${label} should look like name@example.com`);
}

export const photoPath: z.ZodString = z
  .string()
  .regex(/^[0-9a-f-]{36}\.jpg$/i, 'A photo is named <uuid>.jpg')
  .toLowerCase();

export const recordStart = { id: uuid(), createdAt: instant('createdAt').optional() };
