import { say } from '../language.js';
import { formatHours } from './time.js';

/** "Roma (RM) → Positano (SA)" or "Firenze (FI) · 4 hours". */
export const tripTitle = ({ type, fromName, toName, durationHours }) =>
  type === 'time' ? `${fromName} · ${formatHours(durationHours)}` : `${fromName} → ${toName}`;

export const childSeatsLine = (count) =>
  say('{count, plural, one {# child seat} other {# child seats}}', { count });

export const bagsLine = (count) => say('{count, plural, one {# bag} other {# bags}}', { count });

/** "4 people · 5 bags · 1 child seat". */
export const partySummary = ({ passengers, luggage, childSeats }) =>
  [
    say('{passengers, plural, one {# person} other {# people}}', { passengers }),
    luggage ? bagsLine(luggage) : say('no bags'),
    childSeats && childSeatsLine(childSeats),
  ]
    .filter(Boolean)
    .join(' · ');
