import { z } from 'zod';
import { LIMITS } from '../limits';
import { clearableText, email, recordStart, requiredText, text } from './fields';

export const addresseeSchema = z.object({
  name: requiredText('Name'),
  phone: text('Phone', LIMITS.phone)
    .nullable()
    .transform((phone) => phone ?? ''),
  email: clearableText('E-mail', LIMITS.email).pipe(email().nullable()),
  address: clearableText('Address', LIMITS.address),
});

export const customerPatchSchema = addresseeSchema.extend({ notes: clearableText('Notes', LIMITS.notes) }).partial();
export const customerInputSchema = customerPatchSchema.extend({ ...recordStart, name: addresseeSchema.shape.name });

export type CustomerInput = z.output<typeof customerInputSchema>;
export type CustomerPatch = z.output<typeof customerPatchSchema>;
