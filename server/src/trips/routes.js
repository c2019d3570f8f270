import {
  acceptBody,
  activityReply,
  confirmBody,
  offerListQuery,
  offerReply,
  pageOf,
  quoteBody,
  quoteReply,
  reachBody,
  reachReply,
  requestBody,
  requestDetailReply,
  requestListQuery,
  requestReply,
} from '#core';
import { route } from '../platform/http.js';
import { readActivity } from './activity.js';
import { cancelRequest, settleOverdue } from './closeRequests.js';
import { confirmQuote } from './confirmQuote.js';
import { followLeavers } from './leaving.js';
import { listRequests } from './listRequests.js';
import { acceptQuote, takeBackQuote } from './moveQuote.js';
import { listOffers, openOffer } from './offers.js';
import { countReach } from './reach.js';
import { readRequestDetail } from './requestDetail.js';
import { sendQuote } from './sendQuote.js';
import { sendRequest } from './sendRequest.js';

const passenger = (options) => route({ roles: ['passenger'], ...options });
const driver = (options) => route({ roles: ['driver'], ...options });

export function registerTrips(app, context) {
  app.post('/requests/reach', passenger({ body: reachBody, reply: reachReply }), ({ user, body }) =>
    countReach(context, user, body),
  );
  app.post('/requests', passenger({ body: requestBody, reply: requestReply }), ({ user, body }) =>
    sendRequest(context, user, body),
  );
  app.get(
    '/requests',
    passenger({ query: requestListQuery, reply: pageOf(requestReply) }),
    ({ user, query }) => listRequests(context, user, query),
  );
  app.get('/requests/:id', passenger({ reply: requestDetailReply }), ({ user, params }) =>
    readRequestDetail(context, user, params.id),
  );
  app.post('/requests/:id/cancel', passenger({ reply: requestReply }), ({ user, params }) =>
    cancelRequest(context, user, params.id),
  );

  app.get(
    '/offers',
    driver({ query: offerListQuery, reply: pageOf(offerReply) }),
    ({ user, query }) => listOffers(context, user, query),
  );
  app.get('/offers/:requestId', driver({ reply: offerReply }), ({ user, params }) =>
    openOffer(context, user, params.requestId),
  );
  app.put(
    '/offers/:requestId/quote',
    driver({ body: quoteBody, reply: quoteReply }),
    ({ user, params, body }) => sendQuote(context, user, params.requestId, body),
  );

  app.post(
    '/quotes/:id/accept',
    passenger({ body: acceptBody, reply: quoteReply }),
    ({ user, params, body }) => acceptQuote(context, user, params.id, body),
  );
  for (const move of ['withdraw', 'decline']) {
    app.post(`/quotes/:id/${move}`, driver({ reply: quoteReply }), ({ user, params }) =>
      takeBackQuote(context, user, params.id, move),
    );
  }
  app.post(
    '/quotes/:id/confirm',
    driver({ body: confirmBody, reply: quoteReply }),
    ({ user, params, body }) => confirmQuote(context, user, params.id, body),
  );

  app.get(
    '/me/activity',
    route({ roles: ['passenger', 'driver'], reply: activityReply }),
    ({ user }) => readActivity(context, user),
  );

  followLeavers(context);
  context.jobs.hourly('expire and complete requests', (job) => settleOverdue(context, job));
}
