import { useCallback, useRef, useState } from 'react';
import { problemOf } from '@/services/problemOf';
import { showToast } from '@/services/prompts';

export interface Action {
  busy: boolean;
  /** Ignores a second tap while busy, and shows a failure as a toast unless `onFailure` takes it. True on success. */
  run: (work: () => Promise<unknown>, onFailure?: (error: unknown) => void) => Promise<boolean>;
}

export function toastProblem(error: unknown): void {
  showToast(problemOf(error).message, { tone: 'problem' });
}

export function useAction(): Action {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const run = useCallback<Action['run']>(async (work, onFailure = toastProblem) => {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    try {
      await work();
      return true;
    } catch (error) {
      onFailure(error);
      return false;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }, []);
  return { busy, run };
}
