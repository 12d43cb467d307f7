import { z } from 'zod';
import { LIMITS } from '../limits';
import { isTimeZone } from '../shopTime';
import { clearableText, number, photoPath, recordStart, requiredText, text } from './fields';

export const letterheadSchema = z.object({
  name: requiredText('Shop name'),
  currency: requiredText('Currency')
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Currency is three letters, such as INR'),
  address: clearableText('Address', LIMITS.address),
  phone: clearableText('Phone', LIMITS.phone),
  taxId: clearableText('Tax id'),
  taxLabel: requiredText('Tax name', LIMITS.prefix),
  logoPath: photoPath.nullable(),
  terms: clearableText('Terms', LIMITS.notes),
  timeZone: requiredText('Time zone').refine(isTimeZone, 'Time zone should be a name such as Asia/Kolkata'),
});

export const shopPatchSchema = letterheadSchema
  .extend({
    taxLabel: clearableText('Tax name', LIMITS.prefix),
    taxPct: number('Tax', 'percent'),
    quotePrefix: text('Prefix', LIMITS.prefix),
    validityDays: number('Validity', 'days'),
    wastagePct: number('Wastage', 'percent'),
  })
  .partial();

export const shopInputSchema = shopPatchSchema.extend({ ...recordStart, name: letterheadSchema.shape.name });

export type ShopInput = z.output<typeof shopInputSchema>;
export type ShopPatch = z.output<typeof shopPatchSchema>;
