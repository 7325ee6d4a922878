import { Text as NativeText } from 'react-native';

const VARIANTS = {
  display: 'font-heavy text-[32px] uppercase tracking-[-1px]',
  title: 'font-heavy text-[22px] uppercase tracking-[-0.5px]',
  headline: 'font-heavy text-[24px]',
  heading: 'font-heavy text-xl',
  strong: 'font-heavy text-base',
  body: 'font-regular text-base',
  label: 'font-heavy text-sm',
  small: 'font-regular text-sm',
  tag: 'font-heavy text-xs',
  eyebrow: 'font-heavy text-xs uppercase tracking-[2px]',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  warning: 'text-warning',
  danger: 'text-danger',
  success: 'text-success',
  violet: 'text-violet',
  white: 'text-white',
  background: 'text-background',
};

// Titles start large. At twice their size, one long word would be wider than the phone.
// They set no line height, which Android would go on scaling past these limits.
const LARGEST_SCALES = { display: 1.15, title: 1.3, headline: 1.5 };

export function Text({ variant = 'body', tone = 'ink', className = '', ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_SCALES[variant] ?? 2}
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      {...props}
    />
  );
}
