import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import { BAR_TEXT_SCALE } from '../constants/layout';
import { hasStackedMarks } from '../services/memberText';

const LARGEST_SCALE = 2;

// With the largest text, headings grow only to the size of body text, so that a word fits a line.
const VARIANTS = {
  title: { classes: 'text-2xl font-bold', tone: 'title', role: 'heading', maxScale: 1.4 },
  section: { classes: 'text-xl font-bold', tone: 'title', role: 'heading', maxScale: 1.6 },
  strong: { classes: 'text-base font-semibold', tone: 'title' },
  body: { classes: 'text-base', tone: 'body' },
  label: { classes: 'text-sm font-semibold', tone: 'body' },
  secondary: { classes: 'text-sm', tone: 'muted' },
  caption: { classes: 'text-xs', tone: 'muted' },
};

const TONES = {
  title: 'text-title',
  body: 'text-body',
  muted: 'text-muted',
  link: 'text-link',
  danger: 'text-danger',
  warning: 'text-warning',
  success: 'text-success',
  onPrimary: 'text-on-primary',
  onInverse: 'text-on-inverse',
  onScrim: 'text-on-scrim',
};

/**
 * Size comes from `variant` and colour from `tone`; `className` is for layout. Text that is `capped`
 * grows less with the system's text size, for a bar, chip or card that cannot grow with it.
 */
export const Text = memo(function Text({
  variant = 'body',
  tone,
  capped,
  className = '',
  ...props
}) {
  const style = VARIANTS[variant];
  const spills = [props.children].flat().some((part) => hasStackedMarks(String(part)));
  return (
    <NativeText
      role={style.role}
      maxFontSizeMultiplier={capped ? BAR_TEXT_SCALE : (style.maxScale ?? LARGEST_SCALE)}
      lineBreakStrategyIOS="hangul-word"
      className={`${style.classes} ${TONES[tone ?? style.tone]} ${spills ? 'overflow-hidden' : ''} ${className}`}
      {...props}
    />
  );
});
