import { conflict, type Problem, type RuleError } from '@quotation/domain/errors';
import { NOT_ALLOWED } from '@quotation/domain/permissions';

/** A refusal that is not about the input's rules, for which there is RuleError. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly problem: Problem,
    readonly retryAfterSeconds?: number,
  ) {
    super(problem.message);
  }
}

export function notSignedIn(): Refusal {
  return new Refusal(401, { code: 'unauthorized', message: 'Sign in to continue' });
}

export function wrongRole(): Refusal {
  return new Refusal(403, { code: 'forbidden', message: NOT_ALLOWED });
}

export function noShop(): Refusal {
  return new Refusal(403, { code: 'no_shop', message: 'Create a shop or accept an invitation first' });
}

export function notFound(): Refusal {
  return new Refusal(404, { code: 'not_found', message: 'That was not found' });
}

export function idTaken(): RuleError {
  return conflict('id_taken', 'That id is already in use', 'id');
}

export function present<T>(found: T | undefined): T {
  if (found === undefined) throw notFound();
  return found;
}
