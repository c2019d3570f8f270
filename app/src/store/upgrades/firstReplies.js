// The replies that 1.0.0 cached, with the fields that 1.1.0 adds. They are shown only until the
// server answers, so what cannot be worked out from a reply gets the value that promises least.

export const upgradeUser = (user) => ({
  emailProved: false,
  locale: 'en',
  mailNotices: true,
  ...user,
});

const card = (driver) => ({ languages: [], ...driver });
const payment = (paid) => (paid ? { checking: false, disputed: false, ...paid } : null);

const CLOSED_BY = {
  open: 'driver_unavailable',
  booked: 'booked_by_another',
  completed: 'booked_by_another',
  cancelled: 'cancelled',
  expired: 'expired',
};

const quote = (sent, { status }) => ({
  vehicleCount: 1,
  payLater: false,
  freeCancelHours: null,
  extraHourCents: null,
  extraKmCents: null,
  closedCode: sent.status === 'rejected' ? CLOSED_BY[status] : null,
  lastMove: null,
  ...sent,
});

/** A booking with someone who is gone is on hold for the `reader`. */
function trip({ status }, reader, otherParty) {
  const onHold = status === 'booked' && otherParty?.available === false;
  const hold = onHold ? { warned: reader, returned: false } : null;
  return { stops: [], route: null, returnAt: null, onHold, hold };
}

const request = (sent, bookedQuote = null) => ({
  ...trip(sent, 'passenger', bookedQuote?.driver),
  driverIds: null,
  moreAreas: [],
  addedCount: 0,
  newQuoteCount: 0,
  acceptedCount: 0,
  fittingPriceCents: sent.priceCents,
  bookedQuote,
  ...sent,
  payment: payment(sent.payment),
});

function requestDetail(sent) {
  const quotes = sent.quotes.map((one) => ({
    payNow: true,
    ...quote(one, sent),
    driver: card(one.driver),
  }));
  const booked = quotes.find(({ id }) => id === sent.bookedQuoteId);
  const acceptedCount = quotes.filter(({ status }) => status === 'accepted').length;
  return { ...request(sent, booked), acceptedCount, quotes };
}

function offer(sent) {
  const closedCode = sent.quote?.status === 'declined' ? 'quote_declined' : CLOSED_BY[sent.status];
  return {
    ...trip(sent, 'driver', sent.stage === 'booked' ? sent.passenger : null),
    closedCode: sent.stage === 'closed' ? closedCode : null,
    skipped: false,
    kmFromBase: null,
    clashes: [],
    ...sent,
    quote: sent.quote && quote(sent.quote, sent),
    payment: payment(sent.payment),
  };
}

const profile = (driver, inDocument, inVehicle) => ({
  ...card(driver),
  documents: driver.documents.map((paper) => ({ backFileUrl: null, ...inDocument, ...paper })),
  vehicles: driver.vehicles.map((vehicle) => ({ ...inVehicle, ...vehicle })),
});

const ownDriver = (driver) => ({
  revision: 0,
  waiting: driver.status === 'pending',
  earlierReason: null,
  changes: [],
  basePlaceId: null,
  baseName: null,
  ...profile(driver, { refusalReason: null }, { plate: null, rates: null }),
});

/** The finished title stands in for the parts that it was made of. */
const thread = (about) => ({
  trip: {
    type: 'transfer',
    fromName: about.tripTitle,
    stops: [],
    toName: null,
    durationHours: null,
    returnAt: null,
  },
  ...about,
});

const paged = (upgrade) => (list) => ({
  ...list,
  pages: list.pages.map((page) => ({ ...page, items: page.items.map((item) => upgrade(item)) })),
});
const unchanged = (reply) => reply;

/** By endpoint. The rest, such as an administrator's lists, is of no use offline, and is dropped. */
const UPGRADES = {
  me: upgradeUser,
  activity: unchanged,
  requests: paged(request),
  request: requestDetail,
  offers: paged(offer),
  offer: (sent) => ({
    suggestedPriceCents: null,
    suggestions: [],
    lastPriceCents: null,
    ...offer(sent),
  }),
  driver: profile,
  ownDriver,
  favourites: (drivers) => drivers.map(card),
  reviews: unchanged,
  thread,
  messages: unchanged,
};

export const upgradeCache = (cache) =>
  Object.fromEntries(
    Object.entries(cache).flatMap(([key, entry]) => {
      const upgrade = UPGRADES[entry.endpointName];
      try {
        return upgrade ? [[key, { ...entry, data: upgrade(entry.data) }]] : [];
      } catch {
        return []; // A damaged reply must not cost the sign-in.
      }
    }),
  );
