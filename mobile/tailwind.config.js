import nativewind from 'nativewind/preset';
import { COLORS } from './constants/colors';

const kebab = (role) => role.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));

function variablesOf(scheme) {
  return Object.fromEntries(
    Object.entries(scheme).map(([role, hex]) => [`--${kebab(role)}`, channels(hex).join(' ')]),
  );
}

const colors = Object.fromEntries(
  Object.keys(COLORS.light)
    .map(kebab)
    .map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
);

export default {
  content: { relative: true, files: ['./{app,components,features}/**/*.{js,jsx}'] },
  presets: [nativewind],
  darkMode: 'media',
  // Replaces Tailwind's palette, so that a colour with no dark value cannot be used.
  theme: { colors: { transparent: 'transparent', ...colors } },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variablesOf(COLORS.light),
        '@media (prefers-color-scheme: dark)': { ':root': variablesOf(COLORS.dark) },
      }),
  ],
};
