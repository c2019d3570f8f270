import { t } from '@lingui/core/macro';
import { formatPrice } from '@private-driver/core/money';
import { refusalWords } from '@private-driver/core/words/refusals';
import { formatItalianTime } from '@private-driver/core/words/time';
import { tripTitle } from '@private-driver/core/words/trip';

const news = (icon, title, ...parts) => ({ icon, title, body: parts.join(' · ') });
const ofDriver = (quote) => [quote.driverName, tripTitle(quote.trip)];
const ofPrice = (quote) => [formatPrice(quote.priceCents), tripTitle(quote.trip)];

// Each side hears only of what the other did, never of its own moves.
const QUOTE_NEWS = {
  passenger: {
    confirm: (quote) => news('checkmark-circle', t`Your trip is booked`, ...ofDriver(quote)),
    decline: (quote) => news('close-circle', t`A driver declined`, ...ofDriver(quote)),
    papers: (quote) => news('alert-circle', t`A driver’s papers have changed`, ...ofDriver(quote)),
  },
  driver: {
    accept: (quote) => news('flash', t`Quote accepted: confirm it`, ...ofPrice(quote)),
    unaccept: (quote) => news('arrow-undo', t`Acceptance taken back`, ...ofPrice(quote)),
    reject: ({ closedCode, trip }) =>
      news('close-circle', t`Quote rejected`, refusalWords(closedCode), tripTitle(trip)),
  },
};

const REQUEST_NEWS = {
  stranded: (role) =>
    news(
      'alert-circle',
      t`A booking is on hold`,
      role === 'driver'
        ? t`The passenger is no longer available`
        : t`The driver is no longer available`,
    ),
  hold: () =>
    news('information-circle', t`News of a booking on hold`, t`Open it to see what changed`),
};

const NEWS = {
  'offer:new': (offer) =>
    news(
      'pricetags',
      t`New request`,
      tripTitle(offer),
      formatItalianTime(offer.departAt, offer.createdAt),
    ),
  'quote:new'(quote) {
    const price = formatPrice(quote.priceCents);
    return news('pricetag', t`New quote: ${price}`, ...ofDriver(quote));
  },
  'quote:update': (quote, { role }) => QUOTE_NEWS[role][quote.move]?.(quote),
  'request:update': ({ change }, { role }) => REQUEST_NEWS[change]?.(role),
  'message:new': ({ senderId, senderName, text, requestId, driverId }, user) =>
    senderId !== user.id && {
      ...news('chatbubble', senderName, text),
      target: { name: 'Chat', params: { requestId, driverId } },
    },
};

export const NOTICE_EVENTS = Object.keys(NEWS);

/** The `{icon, title, body, target}` that a server event is worth to this user, or null. */
export function noticeFor(event, payload, user) {
  const worth = NEWS[event](payload, user);
  if (!worth) return null;
  const name = user.role === 'driver' ? 'Offer' : 'Request';
  return { target: { name, params: { requestId: payload.requestId } }, ...worth };
}
