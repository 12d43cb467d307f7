import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { watchTypedScans } from '@/platform/typedScans';

/** Hears a USB scanner on the web while the screen is showing, whichever field has the focus. */
export function useTypedScans(onScan: (payload: string) => void, enabled: boolean): void {
  const listening = useIsFocused() && enabled;
  const hear = useEffectEvent(onScan);
  useEffect(() => (listening ? watchTypedScans((payload) => hear(payload)) : undefined), [listening]);
}
