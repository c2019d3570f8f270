import { perLanguage, say } from '../language.js';
import { italianClock, italianDay } from '../time.js';

const short = { day: 'numeric', month: 'short' };
const DAY_STYLES = {
  short, // 10 Jul
  date: { ...short, year: 'numeric' }, // 10 Jul 2027
  weekday: { ...short, weekday: 'short' }, // Sat 10 Jul
  weekdayDate: { ...short, weekday: 'short', year: 'numeric' }, // Sat 10 Jul 2027
  long: { weekday: 'long', day: 'numeric', month: 'long' }, // Saturday 10 July
  month: { month: 'short', year: 'numeric' }, // Jul 2027
};

const dayFormats = Object.fromEntries(
  Object.entries(DAY_STYLES).map(([style, options]) => [
    style,
    perLanguage((tag) => new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' })),
  ]),
);

/** A day, "2027-07-10", in one of `DAY_STYLES`. Only some versions of Intl put a comma in it. */
export const formatDay = (day, style = 'date') =>
  dayFormats[style]().format(new Date(day)).replace(',', '');

/** "Sat 10 Jul 2027" in Italian time. Given `now`, the current year is left out. */
export function formatItalianDay(instant, now) {
  const day = italianDay(instant);
  const thisYear = now !== undefined && italianDay(now).slice(0, 4) === day.slice(0, 4);
  return formatDay(day, thisYear ? 'weekday' : 'weekdayDate');
}

/** "Sat 10 Jul 2027, 10:00", with the day as `formatItalianDay` gives it. */
export const formatItalianTime = (instant, now) =>
  `${formatItalianDay(instant, now)}, ${italianClock(instant).time}`;

/** "1 hour", "4½ hours". */
export const formatHours = (hours) =>
  hours % 1
    ? say('{whole}½ hours', { whole: Math.floor(hours) })
    : say('{hours, plural, one {# hour} other {# hours}}', { hours });

/** "45 min", "2 h", "1 h 5". */
export function formatMinutes(total) {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (!hours) return say('{minutes} min', { minutes });
  return minutes ? say('{hours} h {minutes}', { hours, minutes }) : say('{hours} h', { hours });
}
