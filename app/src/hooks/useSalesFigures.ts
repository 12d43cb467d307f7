import type { Analytics } from '@quotation/domain/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from './useApi';

/** Without `uid`, the whole shop's for its owner and their own for a salesperson. */
export function useSalesFigures(days: number, uid: string | undefined): UseQueryResult<Analytics> {
  const api = useApi();
  return useQuery({ queryKey: ['analytics', days, uid], queryFn: () => api.analytics.read(days, uid) });
}
