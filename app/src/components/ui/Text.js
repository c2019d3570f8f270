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

export function Text({ variant = 'body', tone, className, ...props }) {
  const colour = TEXT_TONES[tone ?? (QUIET_VARIANTS.includes(variant) ? 'muted' : 'ink')];
  return <NativeText className={classes(VARIANTS[variant], colour, className)} {...props} />;
}
