import { conflict } from '@quotation/domain/errors';
import { deletionRequestSchema } from '@quotation/domain/schemas/account';
import type { Backend } from '../services/backend';
import { readDeletion, readDeletions, requestDeletion } from '../services/deletion';
import { staffOf } from '../services/sessions';
import { idParams, type Api } from './api';
import { changeQuery } from './listQueries';

const tags = ['deletion-requests'];
/** Whoever makes a request loses access with it, so only the owner is left to read them. */
const config = { access: 'manageStaff' } as const;

export function deletionRoutes(api: Api, backend: Backend): void {
  api.post(
    '/deletion-requests',
    {
      schema: { tags, summary: "Erase the caller's account, and an owner's whole shop", body: deletionRequestSchema },
      config: { access: 'account', success: 201 },
    },
    ({ caller, body, ip }) => requestDeletion(backend, caller, body, ip),
  );

  api.get(
    '/deletion-requests',
    { schema: { tags, summary: "List the staff's requests", querystring: changeQuery }, config },
    ({ caller, query }) => readDeletions(backend, staffOf(caller), query),
  );

  api.get('/deletion-requests/:id', { schema: { tags, summary: 'Get one', params: idParams }, config }, ({ caller, params }) =>
    readDeletion(backend, staffOf(caller), params.id),
  );

  api.patch(
    '/deletion-requests/:id',
    { schema: { tags, summary: 'Always 409: a request is final', params: idParams }, config },
    async ({ caller, params }) => {
      await readDeletion(backend, staffOf(caller), params.id);
      throw conflict('status_forbids', 'A deletion takes effect at once and cannot be changed');
    },
  );
}
