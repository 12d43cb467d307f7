import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from './refusals';

const QUARTER_HOUR_S = 15 * 60;

export interface Throttles {
  calls: RateLimiterMemory;
  failuresByAccount: RateLimiterMemory;
  failuresByAddress: RateLimiterMemory;
  mailByRecipient: RateLimiterMemory;
  invitesByShop: RateLimiterMemory;
}

export function newThrottles(callsPerMinute: number): Throttles {
  return {
    calls: new RateLimiterMemory({ points: callsPerMinute, duration: 60 }),
    failuresByAccount: new RateLimiterMemory({ points: 10, duration: QUARTER_HOUR_S }),
    failuresByAddress: new RateLimiterMemory({ points: 50, duration: QUARTER_HOUR_S }),
    mailByRecipient: new RateLimiterMemory({ points: 3, duration: QUARTER_HOUR_S }),
    invitesByShop: new RateLimiterMemory({ points: 50, duration: QUARTER_HOUR_S }),
  };
}

/** Counts one use, and refuses with 429 past the limit. `what` is plural: "requests". */
export async function spend(throttle: RateLimiterMemory, key: string, what: string): Promise<void> {
  try {
    await throttle.consume(key);
  } catch (refused) {
    if (!(refused instanceof RateLimiterRes)) throw refused;
    const seconds = Math.max(1, Math.ceil(refused.msBeforeNext / 1000));
    const wait = seconds > 60 ? `${Math.ceil(seconds / 60)} minutes` : 'a minute';
    throw new Refusal(429, { code: 'too_many', message: `Too many ${what}. Try again in ${wait}` }, seconds);
  }
}
