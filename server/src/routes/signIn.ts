import type { ResetAsked } from '@quotation/domain/api';
import { linkUseSchema, resetRequestSchema, signInSchema, signUpSchema } from '@quotation/domain/schemas/account';
import { parseInput } from '@quotation/domain/schemas/parse';
import { signIn, signUp } from '../services/accounts';
import type { Backend } from '../services/backend';
import { acceptInvitation } from '../services/invitations';
import { chooseNewPassword, mailResetLink } from '../services/passwordReset';
import { signOut } from '../services/sessions';
import type { Api } from './api';
import { shapeOf } from './replies';

const tags = ['auth'];
const access = 'anyone';
const session = shapeOf('session');
const config = { access, replies: { 200: session } } as const;

/** The route checks whichever half is meant, which names the bad field as a union would not. */
const resetSchema = resetRequestSchema.extend(linkUseSchema.shape).partial();

export function signInRoutes(api: Api, backend: Backend): void {
  api.post(
    '/auth/signup',
    { schema: { tags, summary: 'Create an account', body: signUpSchema }, config: { access, replies: { 201: session } } },
    ({ body, ip }) => signUp(backend, body, ip),
  );

  api.post('/auth/login', { schema: { tags, summary: 'Sign in', body: signInSchema }, config }, ({ body, ip }) =>
    signIn(backend, body, ip),
  );

  api.post(
    '/auth/reset',
    {
      schema: {
        tags,
        summary: 'Ask for a reset link with `email` (202), or use one with `token` and `password`',
        body: resetSchema,
      },
      config: { access, replies: { 200: session, 202: shapeOf('resetAsked') } },
    },
    async ({ body }, reply) => {
      if (body.token !== undefined) return chooseNewPassword(backend, parseInput(linkUseSchema, body));
      mailResetLink(backend, parseInput(resetRequestSchema, body).email);
      return reply.code(202).send({ sendsMail: backend.mailer !== undefined } satisfies ResetAsked);
    },
  );

  api.post(
    '/auth/invite/accept',
    { schema: { tags, summary: 'Join a shop by its link', body: linkUseSchema }, config },
    ({ body, ip }) => acceptInvitation(backend, body, ip),
  );

  api.post(
    '/auth/logout',
    { schema: { tags, summary: 'End this token' }, config: { access: 'account', replies: { 204: { type: 'null' } } } },
    async ({ caller }, reply) => {
      await signOut(backend, caller);
      return reply.send();
    },
  );
}
