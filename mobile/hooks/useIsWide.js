import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '../constants/layout';

export function useIsWide() {
  return useWindowDimensions().width >= WIDE_FROM;
}
