import { z } from 'zod';
import { LIMITS } from '../limits';
import { email, oneOf, requiredText, uuid } from './fields';

const PASSWORD_LENGTH = `Password must have ${LIMITS.passwordMin} to ${LIMITS.passwordMax} characters`;
const typedPassword = z.string('Password is required').min(1, 'Password is required').max(LIMITS.passwordMax, PASSWORD_LENGTH);
const newPassword = typedPassword.min(LIMITS.passwordMin, PASSWORD_LENGTH);

export const signUpSchema = z.object({ email: email(), password: newPassword });
export const signInSchema = z.object({ email: email(), password: typedPassword });
export const resetRequestSchema = z.object({ email: email() });
/** Finishes a password reset, or accepts an invitation. */
export const linkUseSchema = z.object({ token: requiredText('The link'), password: newPassword });
export const inviteSchema = z.object({ id: uuid(), email: email() });
export const memberPatchSchema = z.object({ status: oneOf('Status', ['removed']) });
export const deletionRequestSchema = z.object({ id: uuid(), password: typedPassword });
