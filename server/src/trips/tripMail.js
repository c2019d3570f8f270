import { formatItalianTime, phrase, tripTitle } from '#core';
import { headingOf } from './rows.js';

/** A phrase that names a request's row: "Roma (RM) → Positano (SA), Sat 10 Jul 2027, 10:00". */
export const tripName = (request) => () =>
  `${tripTitle(headingOf(request))}, ${formatItalianTime(request.departAt)}`;

export const tripUrl = ({ publicUrl }, reader, request) =>
  `${publicUrl}/app/${reader.role === 'driver' ? 'offers' : 'requests'}/${request.id}`;

/** What every mail to one party about a booking has. */
export const bookingMail = (settings, reader, request) => ({
  to: reader.email,
  language: reader.locale,
  link: { label: phrase('Open the booking'), url: tripUrl(settings, reader, request) },
});
