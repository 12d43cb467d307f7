import { RuleError, type FieldErrors } from '@quotation/domain/errors';
import { ApiError } from './api/ApiError';
import { StorageError } from './sync/StorageError';

/** What to tell the user about anything that an action rejected with. */
export function problemOf(error: unknown): { message: string; fieldErrors: FieldErrors } {
  if (error instanceof RuleError) return { message: error.message, fieldErrors: error.fieldErrors };
  if (error instanceof ApiError)
    return { message: error.message, fieldErrors: error.field ? { [error.field]: error.message } : {} };
  if (error instanceof StorageError) return { message: error.message, fieldErrors: {} };
  const cause = error instanceof Error && error.message ? `: ${error.message}` : '';
  return { message: `Something went wrong${cause}`, fieldErrors: {} };
}
