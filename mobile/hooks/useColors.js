import { Appearance } from 'react-native';
import { create } from 'zustand';
import { COLORS } from '../constants/colors';

const colorsOf = (scheme) => (scheme === 'dark' ? COLORS.dark : COLORS.light);

/** The colours of the system's scheme by role, for props that take no class. */
export const useColors = create(() => colorsOf(Appearance.getColorScheme()));

// One listener for the whole app: in a browser, `useColorScheme` adds its own at every render.
Appearance.addChangeListener(({ colorScheme }) => useColors.setState(colorsOf(colorScheme), true));
