import { COLORS } from './colors';

const GROUNDS = ['page', 'chatPage', 'card', 'field', 'chosen'];

/** Each colour of text, with every ground that it is drawn on. */
const TEXT_ON = {
  title: [...GROUNDS, 'disc', 'line'],
  body: [...GROUNDS, 'disc', 'line', 'dangerFill', 'warningFill', 'successFill'],
  muted: [...GROUNDS, 'disc', 'line', 'dangerFill'],
  link: [...GROUNDS, 'disc'],
  danger: [...GROUNDS, 'dangerFill'],
  warning: [...GROUNDS, 'warningFill'],
  success: [...GROUNDS, 'successFill'],
  onPrimary: ['primary', 'dangerSolid'],
  onInverse: ['inverse'],
  onScrim: ['scrim'],
};

/** Relative luminance and contrast ratio, as WCAG 2 defines them. */
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [first, second].map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

function pairsBelow(ratio, scheme, groundsByRole) {
  return Object.entries(groundsByRole).flatMap(([role, grounds]) =>
    grounds
      .filter((ground) => contrast(scheme[role], scheme[ground]) < ratio)
      .map((ground) => `${role} on ${ground}`),
  );
}

test('every role has a colour in both schemes', () => {
  expect(Object.keys(COLORS.dark)).toEqual(Object.keys(COLORS.light));
});

describe.each(['light', 'dark'])('the %s scheme', (name) => {
  test('gives text a contrast of 4.5', () => {
    expect(pairsBelow(4.5, COLORS[name], TEXT_ON)).toEqual([]);
  });

  test('gives icons a contrast of 3', () => {
    expect(pairsBelow(3, COLORS[name], { accent: [...GROUNDS, 'disc'] })).toEqual([]);
  });
});
