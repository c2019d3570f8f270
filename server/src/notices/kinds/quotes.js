import { formatPrice, say } from '#core';
import { isAmong } from '../../platform/database/index.js';
import { hasStatus } from '../../trips/index.js';
import { about, byTrip, tripItem, unseenQuery } from './shared.js';

const PARTIES = {
  passenger: { id: 'passengerId', seen: 'passengerSeen' },
  driver: { id: 'driverId', seen: 'driverSeen' },
};

/** News for one party that a quote of an open request has come to `status`. */
const quoteNews = (hook, party, status) => ({
  hook,
  newsOf: (_trx, quotes) =>
    quotes.map((quote) => ({ subject: quote.id, readerIds: [quote[party.id]] })),
  unseen: unseenQuery((db, $) =>
    db
      .selectFrom('quotes')
      .innerJoin('requests', 'requests.id', 'quotes.requestId')
      .select([`quotes.${party.id} as readerId`, 'quotes.id as subject'])
      .where(isAmong(db, 'quotes.id', $('subjects')))
      .where('quotes.status', '=', status)
      .where(`quotes.${party.seen}`, '=', 0)
      .where(hasStatus(['open'], $('now'))),
  ),
  async read(db, quoteIds) {
    const quotes = db.selectFrom('quotes').select(['requestId', 'priceCents']);
    return byTrip(db, await quotes.where(isAmong(db, 'id', JSON.stringify(quoteIds))).execute());
  },
});

const countOf = (groups) => groups.reduce((sum, { rows }) => sum + rows.length, 0);

function priceFact(quotes) {
  const prices = quotes.map(({ priceCents }) => priceCents);
  const [lowest, highest] = [Math.min(...prices), Math.max(...prices)].map((cents) =>
    formatPrice(cents),
  );
  return [
    say('{count, plural, one {Price} other {# prices}}', { count: quotes.length }),
    lowest === highest ? lowest : say('from {lowest} to {highest}', { lowest, highest }),
  ];
}

const itemsOf = (groups, linkTo) =>
  groups.map(({ trip, rows }) => tripItem(trip, linkTo(trip.id), priceFact(rows)));

export const quote = {
  ...quoteNews('quoteSent', PARTIES.passenger, 'sent'),
  words(groups, { link }) {
    const count = countOf(groups);
    return {
      subject: about(
        say('{count, plural, one {New quote} other {# new quotes}}', { count }),
        groups,
      ),
      intro: say(
        '{count, plural, one {A driver has sent you a price.} other {Drivers have sent you # prices.}}',
        { count },
      ),
      items: itemsOf(groups, (id) => link(say('See the quotes'), `requests/${id}`)),
    };
  },
};

export const acceptance = {
  ...quoteNews('quoteAccepted', PARTIES.driver, 'accepted'),
  isUrgent: true,
  words: (groups, { link }) => ({
    subject: about(
      say('{count, plural, one {Your quote was accepted} other {# of your quotes were accepted}}', {
        count: groups.length,
      }),
      groups,
    ),
    intro: say(
      'Confirm to get the job. If the passenger has accepted other quotes too, the first driver to confirm wins.',
    ),
    items: itemsOf(groups, (id) => link(say('Confirm or decline'), `offers/${id}`)),
  }),
};

export const decline = {
  ...quoteNews('quoteDeclined', PARTIES.passenger, 'declined'),
  words: (groups, { link }) => ({
    subject: about(
      say('{count, plural, one {A driver has declined} other {# drivers have declined}}', {
        count: countOf(groups),
      }),
      groups,
    ),
    intro: say(
      'A quote that you accepted will not be confirmed. Your request is still open, so you can accept another.',
    ),
    items: itemsOf(groups, (id) => link(say('See the quotes'), `requests/${id}`)),
  }),
};
