import { ANALYTICS_RANGES } from '@quotation/domain/api';
import { oneOf, uuid } from '@quotation/domain/schemas/fields';
import { z } from 'zod';
import { analyticsFor } from '../services/analytics';
import type { Backend } from '../services/backend';
import { staffOf } from '../services/sessions';
import { unlessBlank, type Api } from './api';
import { shapeOf } from './replies';

const USUAL_DAYS = 30;

const querystring = z.object({
  days: unlessBlank(oneOf('days', ANALYTICS_RANGES.map(String))).describe('30 unless given'),
  uid: unlessBlank(uuid('uid')).describe("Whose figures to give. Only the owner may ask for another member's"),
});

export function analyticsRoutes(api: Api, backend: Backend): void {
  const schema = { tags: ['analytics'], summary: 'Sales figures', querystring };
  api.get('/analytics', { schema, config: { replies: { 200: shapeOf('analytics') } } }, ({ caller, query }) =>
    analyticsFor(backend, staffOf(caller), Number(query.days ?? USUAL_DAYS), query.uid),
  );
}
