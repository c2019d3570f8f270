import {
  acceptBody,
  activityReply,
  confirmBody,
  offerDetailReply,
  offerListQuery,
  offerReply,
  pageOf,
  quoteBody,
  quoteReply,
  reachBody,
  reachReply,
  recipientsBody,
  requestBody,
  requestDetailReply,
  requestListQuery,
  peekQuery,
  requestReply,
  sentRequestReply,
} from '#core';
import { route } from '../platform/http.js';
import { followAccounts } from './accountChanges.js';
import { readActivity } from './activity.js';
import { cancelRequest } from './cancelRequest.js';
import { confirmQuote } from './confirmQuote.js';
import { followDrivers } from './driverChanges.js';
import { keepOffer, keepRequest, releaseOffer } from './holdChoices.js';
import { listRequests } from './listRequests.js';
import { acceptQuote, declineQuote, unacceptQuote, withdrawQuote } from './moveQuote.js';
import { listOffers, openOffer, skipOffer, unskipOffer } from './offers.js';
import { countReach } from './reach.js';
import { readRequestDetail } from './requestDetail.js';
import { sendQuote } from './sendQuote.js';
import { addRecipients, sendRequest } from './sendRequest.js';
import { makeTimedMoves, pruneRecipients } from './upkeep.js';

const passenger = (options) => route({ roles: ['passenger'], ...options });
const driver = (options) => route({ roles: ['driver'], ...options });

/** Makes handlers that call a use case with the caller, the path's id if any, and the input. */
const handlerFor =
  (context) =>
  (useCase) =>
  ({ user, params, body, query }) =>
    useCase(context, user, ...Object.values(params), body ?? query);

function requestRoutes(app, to) {
  const reply = requestReply;
  app.post('/requests/reach', passenger({ body: reachBody, reply: reachReply }), to(countReach));
  app.post('/requests', passenger({ body: requestBody, reply: sentRequestReply }), to(sendRequest));
  app.get(
    '/requests',
    passenger({ query: requestListQuery, reply: pageOf(reply) }),
    to(listRequests),
  );
  app.get(
    '/requests/:id',
    passenger({ query: peekQuery, reply: requestDetailReply }),
    to(readRequestDetail),
  );
  app.post(
    '/requests/:id/recipients',
    passenger({ body: recipientsBody, reply }),
    to(addRecipients),
  );
  app.post('/requests/:id/cancel', passenger({ reply }), to(cancelRequest));
  app.post('/requests/:id/keep', passenger({ reply }), to(keepRequest));
}

function offerRoutes(app, to) {
  const reply = offerDetailReply;
  app.get('/offers', driver({ query: offerListQuery, reply: pageOf(offerReply) }), to(listOffers));
  app.get('/offers/:requestId', driver({ query: peekQuery, reply }), to(openOffer));
  app.put(
    '/offers/:requestId/quote',
    driver({ body: quoteBody, reply: quoteReply }),
    to(sendQuote),
  );
  app.post('/offers/:requestId/skip', driver({ reply }), to(skipOffer));
  app.delete('/offers/:requestId/skip', driver({ reply }), to(unskipOffer));
  app.post('/offers/:requestId/keep', driver({ reply }), to(keepOffer));
  app.post('/offers/:requestId/release', driver({ reply }), to(releaseOffer));
}

function quoteRoutes(app, to) {
  const reply = quoteReply;
  app.post('/quotes/:id/accept', passenger({ body: acceptBody, reply }), to(acceptQuote));
  app.post('/quotes/:id/unaccept', passenger({ reply }), to(unacceptQuote));
  app.post('/quotes/:id/withdraw', driver({ reply }), to(withdrawQuote));
  app.post('/quotes/:id/decline', driver({ reply }), to(declineQuote));
  app.post('/quotes/:id/confirm', driver({ body: confirmBody, reply }), to(confirmQuote));
}

export function registerTrips(app, context) {
  const to = handlerFor(context);
  requestRoutes(app, to);
  offerRoutes(app, to);
  quoteRoutes(app, to);
  const traveller = route({ roles: ['passenger', 'driver'], reply: activityReply });
  app.get('/me/activity', traveller, to(readActivity));

  followAccounts(context);
  followDrivers(context);
  context.jobs.hourly('expire, release and complete requests', (job) =>
    makeTimedMoves(context, job),
  );
  context.jobs.hourly('prune recipients', (job) => pruneRecipients(context, job));
}
