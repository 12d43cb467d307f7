import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Goes back, or to Home from a screen that a link opened. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs')), [navigation]);
}
