import { conflict } from '@quotation/domain/errors';
import { deletionRequestSchema } from '@quotation/domain/schemas/account';
import type { Backend } from '../services/backend';
import { readDeletion, readDeletions, requestDeletion } from '../services/deletion';
import { staffOf } from '../services/sessions';
import { idParams, type Api } from './api';
import { changeQuery } from './listQueries';
import { pageOf, shapeOf } from './replies';

const tags = ['deletion-requests'];
/** Whoever makes a request loses access with it, so only the owner is left to read them. */
const access = 'manageStaff';
const request = shapeOf('deletion-requests');

export function deletionRoutes(api: Api, backend: Backend): void {
  api.post(
    '/deletion-requests',
    {
      schema: { tags, summary: "Erase the caller's account, and an owner's whole shop", body: deletionRequestSchema },
      config: { access: 'account', replies: { 201: request } },
    },
    ({ caller, body, ip }) => requestDeletion(backend, caller, body, ip),
  );

  api.get(
    '/deletion-requests',
    {
      schema: { tags, summary: "List the staff's requests", querystring: changeQuery },
      config: { access, replies: { 200: pageOf('deletion-requests', 'changePage') } },
    },
    ({ caller, query }) => readDeletions(backend, staffOf(caller), query),
  );

  api.get(
    '/deletion-requests/:id',
    { schema: { tags, summary: 'Get one', params: idParams }, config: { access, replies: { 200: request } } },
    ({ caller, params }) => readDeletion(backend, staffOf(caller), params.id),
  );

  api.patch(
    '/deletion-requests/:id',
    { schema: { tags, summary: 'Always 409: a request is final', params: idParams }, config: { access } },
    async ({ caller, params }) => {
      await readDeletion(backend, staffOf(caller), params.id);
      throw conflict('status_forbids', 'A deletion takes effect at once and cannot be changed');
    },
  );
}
