import { hasAnyRecord } from '../db/records';
import type { Backend } from '../services/backend';
import type { Api } from './api';

export function healthRoutes(api: Api, { db }: Backend): void {
  api.get(
    '/health',
    { schema: { tags: ['server'], summary: '200 when the database answers' }, config: { access: 'anyone' } },
    async () => {
      await hasAnyRecord(db, 'shops', '');
      return { status: 'ok' };
    },
  );
}
