import type { Problem } from '@quotation/domain/errors';

export const CANNOT_REACH = "Can't reach server, try again";
/** Stands for the status of a call that our server did not answer. */
export const NO_ANSWER = 0;
const SERVER_AWAY = [NO_ANSWER, 502, 503, 504];
const NOT_A_VERDICT = [401, 408, 429];

export class ApiError extends Error implements Problem {
  readonly status: number;
  readonly code: string;
  readonly field: string | undefined;
  /** No link, no answer in time, or a server that cannot work just now. */
  readonly unreachable: boolean;
  /** The server judged the request itself, so sending it again would change nothing. */
  readonly refused: boolean;

  constructor(status: number, problem: Problem) {
    const unreachable = SERVER_AWAY.includes(status);
    super(unreachable ? CANNOT_REACH : problem.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = problem.code;
    this.field = problem.field;
    this.unreachable = unreachable;
    this.refused = status >= 400 && status < 500 && !NOT_A_VERDICT.includes(status);
  }
}

/** Gives null in place of a 404. */
export async function unlessAbsent<T>(call: Promise<T>): Promise<T | null> {
  try {
    return await call;
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return null;
    throw error;
  }
}

export function isForbidden(error: unknown): boolean {
  return error instanceof ApiError && error.status === 403;
}
