import { hasAnyRecord } from '../db/records';
import type { Backend } from '../services/backend';
import type { Api } from './api';

const tags = ['server'];
const config = { access: 'anyone' } as const;

export function aboutRoutes(api: Api, { db }: Backend): void {
  api.get('/health', { schema: { tags, summary: '200 when the database answers' }, config }, async () => {
    await hasAnyRecord(db, 'shops', '');
    return { status: 'ok' };
  });

  api.get('/openapi.json', { schema: { tags, summary: 'This document' }, config }, async () => api.swagger());
}
