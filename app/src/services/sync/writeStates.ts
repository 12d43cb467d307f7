import type { Problem } from '@quotation/domain/errors';
import type { QueuedWrite } from './queuedWrite';
import type { WriteState } from './types';

// Equal states are the same object, so that a screen redraws only on a change.

export const SYNCED: WriteState = { state: 'synced' };
export const WAITING: WriteState = { state: 'waiting' };
const failures = new WeakMap<Problem, WriteState>();

export function failedWith(problem: Problem): WriteState {
  const state = failures.get(problem) ?? { state: 'failed', problem };
  failures.set(problem, state);
  return state;
}

export function stateOfWrites(writes: readonly QueuedWrite[]): WriteState {
  const problem = writes.find((write) => write.problem)?.problem;
  if (problem) return failedWith(problem);
  return writes.length > 0 ? WAITING : SYNCED;
}
