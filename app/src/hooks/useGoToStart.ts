import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Opens Sign in, Create shop or Home, whichever the session has, with nothing behind it. */
export function useGoToStart(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    const [name] = navigation.getState()?.routeNames ?? [];
    if (name) navigation.reset({ index: 0, routes: [{ name }] });
  }, [navigation]);
}
