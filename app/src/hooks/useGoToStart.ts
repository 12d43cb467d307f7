import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSession } from './useSession';

const FIRST_SCREENS = { signedOut: 'SignIn', noShop: 'CreateShop', starting: 'Tabs', inShop: 'Tabs' } as const;

/** Opens Sign in, Create shop or Home, whichever the session has, with nothing behind it. */
export function useGoToStart(): () => void {
  const navigation = useNavigation();
  const name = FIRST_SCREENS[useSession().phase];
  return useCallback(() => navigation.reset({ index: 0, routes: [{ name }] }), [navigation, name]);
}
