import { useWindowDimensions } from 'react-native';
import { sizes } from '@/constants/theme';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wide;
}
