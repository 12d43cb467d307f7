import type { Step } from './Ledger';

/** A save that has passed every check that the device can make: what to store, and the record to hand back. */
export interface Plan {
  id: string;
  steps: Step[];
}
