import type { Records, Resource } from '@quotation/domain/api';
import { useEffect, useMemo, useState } from 'react';
import { isLined } from '@/services/sync/resources';
import type { Lookup } from '@/services/sync/types';
import { useRow } from './useRow';
import { useFromStore, useShopStore } from './useShopStore';

export type LiveRecord<R extends Resource> = Lookup<Records[R]> | { state: 'loading' };

const LOADING = { state: 'loading' } as const;

/** The whole record, kept up to date. One that the device lacks is asked of the server, again when the link returns. */
export function useRecord<R extends Resource>(resource: R, id: string): LiveRecord<R> {
  const store = useShopStore();
  const row = useRow(resource, id);
  const waitsForLink = useFromStore((open) => !row && open.status().offline);
  const whole = useMemo(() => row && !isLined(resource) && ({ state: 'ready', record: row } as LiveRecord<R>), [resource, row]);
  const [found, setFound] = useState<{ id: string; lookup: LiveRecord<R> }>();

  useEffect(() => {
    if (whole) return undefined;
    let current = true;
    void store
      .lookUp(resource, id)
      .catch(() => ({ state: 'offline' }) as const)
      .then((lookup) => current && setFound({ id, lookup }));
    return () => {
      current = false;
    };
  }, [store, resource, id, row, whole, waitsForLink]);

  return whole || (found?.id === id ? found.lookup : LOADING);
}
