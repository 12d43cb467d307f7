import { inviteSchema } from '@quotation/domain/schemas/account';
import { shopInputSchema } from '@quotation/domain/schemas/shop';
import type { Backend } from '../services/backend';
import { invite } from '../services/invitations';
import { staffOf } from '../services/sessions';
import { openShop } from '../services/shops';
import { keyHeaders, writeKeyOf, type Api } from './api';
import { shapeOf } from './replies';

/** The two ways into a shop: opening it, and being invited. */
export function joiningRoutes(api: Api, backend: Backend): void {
  api.post(
    '/shops',
    {
      schema: { tags: ['shops'], summary: 'Create a shop and become its owner', body: shopInputSchema },
      config: { access: 'account', replies: { 201: shapeOf('shops') } },
    },
    ({ caller, body }) => openShop(backend, caller, body),
  );

  api.post(
    '/members',
    {
      schema: { tags: ['members'], summary: 'Invite a salesperson', headers: keyHeaders, body: inviteSchema },
      config: { access: 'manageStaff', replies: { 201: shapeOf('invitedMember', 'members') } },
    },
    (request) => invite(backend, staffOf(request.caller), request.body, writeKeyOf(request)),
  );
}
