import { LIMITS } from '@quotation/domain/limits';
import { instant, oneOf, text, uuid } from '@quotation/domain/schemas/fields';
import { z } from 'zod';
import type { NewestQuery } from '../services/newest';
import type { ChangeQuery } from '../services/reading';
import { unlessBlank } from './api';

const USUAL_PAGE = 200;
const LARGEST_PAGE = 1000;
const PAGE_SIZE = 'limit must be a whole number from 1 to 1,000';

const changeFields = {
  updatedSince: unlessBlank(instant('updatedSince')).describe('The `nextSince` of the last page'),
  limit: unlessBlank(z.coerce.number(PAGE_SIZE).int(PAGE_SIZE).min(1, PAGE_SIZE).max(LARGEST_PAGE, PAGE_SIZE))
    .transform((limit) => limit ?? USUAL_PAGE)
    .describe('200 unless given, at most 1,000'),
};

const before = z
  .string()
  .transform((cursor): unknown => cursor.split('_'))
  .pipe(z.tuple([instant('before'), uuid('before').optional()]))
  .transform(([createdAt, id = '']) => ({ createdAt: Date.parse(createdAt), id }));

export const changeQuery: z.ZodType<ChangeQuery> = z.object(changeFields);

export function documentQuery(statuses: readonly string[]): z.ZodType<ChangeQuery & NewestQuery & { order?: 'newest' }> {
  const statusList = z
    .string()
    .transform((list) => [...new Set(list.split(',').map((status) => status.trim().toLowerCase()))])
    .pipe(z.array(oneOf('status', statuses)));
  return z
    .object({
      ...changeFields,
      order: unlessBlank(oneOf('order', ['newest'])),
      q: unlessBlank(text('The search', LIMITS.name)).describe('Number, reference, customer or phone'),
      status: unlessBlank(statusList).describe(`Any of ${statuses.join(', ')}, separated by commas`),
      customerId: unlessBlank(uuid('customerId')),
      before: unlessBlank(before).describe('The `nextBefore` of the last page, or a timestamp'),
    })
    .refine(({ order, q, status, customerId, before }) => order || !(q || status || customerId || before), {
      path: ['order'],
      error: 'q, status, customerId and before need order=newest',
    });
}
