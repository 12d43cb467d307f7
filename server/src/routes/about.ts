import { hasAnyRecord } from '../db/records';
import type { Backend } from '../services/backend';
import type { Api } from './api';
import { shapeOf } from './replies';

const tags = ['server'];
const access = 'anyone';

export function aboutRoutes(api: Api, { db }: Backend): void {
  api.get(
    '/health',
    { schema: { tags, summary: '200 when the database answers' }, config: { access, replies: { 200: shapeOf('health') } } },
    async () => {
      await hasAnyRecord(db, 'shops', '');
      return { status: 'ok' };
    },
  );

  api.get(
    '/openapi.json',
    { schema: { tags, summary: 'This document' }, config: { access, replies: { 200: { type: 'object' } } } },
    async () => api.swagger(),
  );
}
