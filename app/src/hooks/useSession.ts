import { useContext } from 'react';
import { SessionContext, type SessionValue } from '@/context/sessionContexts';

export function useSession(): SessionValue {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession needs a SessionProvider above it');
  return session;
}
