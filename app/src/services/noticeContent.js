import { formatPrice } from '@private-driver/core/money';
import { formatItalianTime } from '@private-driver/core/words/time';
import { tripTitle } from '@private-driver/core/words/trip';

// Each side hears only of what the other did, never of its own moves.
const QUOTE_NEWS = {
  passenger: {
    booked: ({ driverName, tripTitle: trip }) => ({
      icon: 'checkmark-circle',
      title: 'Your trip is booked',
      body: `${driverName} · ${trip}`,
    }),
    declined: ({ driverName, tripTitle: trip }) => ({
      icon: 'close-circle',
      title: 'A driver declined',
      body: `${driverName} · ${trip}`,
    }),
  },
  driver: {
    accepted: (quote) => ({
      icon: 'flash',
      title: 'Quote accepted: confirm it',
      body: `${formatPrice(quote.priceCents)} · ${quote.tripTitle}`,
    }),
    rejected: (quote) => ({
      icon: 'close-circle',
      title: 'Quote rejected',
      body: `${quote.closedReason} · ${quote.tripTitle}`,
    }),
  },
};

const NEWS = {
  'offer:new': (offer) => ({
    icon: 'pricetags',
    title: 'New request',
    body: `${tripTitle(offer)} · ${formatItalianTime(offer.departAt, offer.createdAt)}`,
  }),
  'quote:new': (quote) => ({
    icon: 'pricetag',
    title: `New quote: ${formatPrice(quote.priceCents)}`,
    body: `${quote.driverName} · ${quote.tripTitle}`,
  }),
  'quote:update': (quote, { role }) => QUOTE_NEWS[role][quote.status]?.(quote),
  'request:update': ({ change }, { role }) =>
    change === 'stranded' && {
      icon: 'alert-circle',
      title: 'A booking has fallen through',
      body: `The ${role === 'driver' ? 'passenger' : 'driver'} is no longer available`,
    },
  'message:new': ({ senderId, senderName, text, requestId, driverId }, user) =>
    senderId !== user.id && {
      icon: 'chatbubble',
      title: senderName,
      body: text,
      target: { name: 'Chat', params: { requestId, driverId } },
    },
};

export const NOTICE_EVENTS = Object.keys(NEWS);

/** The `{icon, title, body, target}` that a server event is worth to this user, or null. */
export function noticeFor(event, payload, user) {
  const news = NEWS[event](payload, user);
  if (!news) return null;
  const name = user.role === 'driver' ? 'Offer' : 'Request';
  return { target: { name, params: { requestId: payload.requestId } }, ...news };
}
