/** The body of every refusal, over HTTP and on the device. */
export interface Problem {
  code: string;
  message: string;
  /** A path into the input, such as `price` or `lines.3.qty`. */
  field?: string;
}

export type FieldErrors = Record<string, string>;

/** Input that breaks a rule of the shop: `invalid` in itself (422), or in `conflict` with the record's state (409). */
export class RuleError extends Error implements Problem {
  readonly kind: 'invalid' | 'conflict';
  readonly code: string;
  readonly field: string | undefined;
  /** Every bad field, so that a form can mark them all at once. */
  readonly fieldErrors: FieldErrors;

  constructor(kind: 'invalid' | 'conflict', problem: Problem, others: FieldErrors = {}) {
    super(problem.message);
    this.name = 'RuleError';
    this.kind = kind;
    this.code = problem.code;
    this.field = problem.field;
    this.fieldErrors = problem.field ? { ...others, [problem.field]: problem.message } : others;
  }
}

export function invalid(field: string | undefined, message: string, others?: FieldErrors): RuleError {
  return new RuleError('invalid', { code: 'invalid', message, field }, others);
}

export function conflict(code: string, message: string, field?: string): RuleError {
  return new RuleError('conflict', { code, message, field });
}

export function refuseIfAny(errors: FieldErrors): void {
  const first = Object.entries(errors)[0];
  if (first) throw invalid(first[0] || undefined, first[1], errors);
}
