import { useColorScheme } from 'react-native';
import { COLORS } from '../constants/colors';

/** The colours of the system's scheme by role, for props that take no class. */
export function useColors() {
  return useColorScheme() === 'dark' ? COLORS.dark : COLORS.light;
}
