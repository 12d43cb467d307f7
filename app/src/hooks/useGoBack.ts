import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useGoToStart } from './useGoToStart';

/** Goes back, or to the first screen from one that a link opened. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const goToStart = useGoToStart();
  return useCallback(() => (navigation.canGoBack() ? navigation.goBack() : goToStart()), [navigation, goToStart]);
}
