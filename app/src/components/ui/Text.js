import { Children } from 'react';
import { Text as NativeText } from 'react-native';
import { TEXT_TONES } from '../../styles/tones';
import { classes } from '../../utils/classes';

const VARIANTS = {
  hero: 'text-hero font-extrabold',
  amount: 'text-amount font-extrabold',
  title: 'text-title font-bold',
  heading: 'text-heading font-bold',
  strong: 'text-strong font-semibold',
  body: 'text-body font-medium',
  label: 'text-label font-bold uppercase',
  small: 'text-small font-normal',
  tag: 'text-tag font-semibold uppercase',
};
const QUIET_VARIANTS = ['label', 'small'];

const isWords = (child) => typeof child !== 'object';

// A browser's translator replaces text nodes. React survives that only where a text is the whole
// content of its element.
function wholeTexts(children) {
  if (!Array.isArray(children)) return children;
  const parts = Children.toArray(children);
  if (parts.every(isWords)) return parts.join('');
  return parts.map((part, index) =>
    isWords(part) ? <NativeText key={index}>{part}</NativeText> : part,
  );
}

export function Text({ variant = 'body', tone, className, children, ...props }) {
  const colour = TEXT_TONES[tone ?? (QUIET_VARIANTS.includes(variant) ? 'muted' : 'ink')];
  return (
    <NativeText className={classes(VARIANTS[variant], colour, className)} {...props}>
      {wholeTexts(children)}
    </NativeText>
  );
}
