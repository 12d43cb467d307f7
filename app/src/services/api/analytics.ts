import type { Analytics } from '@quotation/domain/api';
import type { Call } from './client';

export interface AnalyticsApi {
  /** Only the owner may name a member. */
  read(days: number, uid?: string): Promise<Analytics>;
}

export function analyticsApi(call: Call): AnalyticsApi {
  return { read: (days, uid) => call({ url: '/analytics', params: { days, uid } }) };
}
