import { randomUUID } from 'node:crypto';
import { QUOTE_MOVES, quotingOutcome, requestStatusAt } from '#core';
import { coalesced, transact } from '../platform/database/index.js';
import { notFound } from '../platform/errors.js';
import { runHooks } from '../platform/hooks.js';
import { announceQuote } from './events.js';
import { lockAll, lockFree, readFacts, writeQuotes } from './quoteStore.js';
import { refusalError } from './refusals.js';
import { validPapersFor } from './rows.js';

// A "sending" is `{driver, requestId, terms}`, and its outcome `{reply}` or `{error}`.

/** The row that a sending's move leaves, with the `QUOTE_EXTRAS`. */
function quoteAfter(move, { driver, terms }, facts, now) {
  const version = (facts.version ?? 0) + 1;
  const edited = move === 'edit';
  const quote = {
    id: facts.quoteId ?? randomUUID(),
    requestId: facts.id,
    requestSeq: facts.seq,
    passengerId: facts.passengerId,
    routeKey: facts.routeKey,
    driverId: driver.id,
    driverName: driver.displayName,
    vehicleMake: facts.make,
    vehicleModel: facts.model,
    vehicleSeats: facts.seats,
    vehicleLuggage: facts.luggage,
    vehiclePhotoId: facts.vehiclePhotoId,
    validPapers: validPapersFor(facts, facts).join(),
    previousPriceCents:
      facts.priceCents === terms.priceCents ? facts.previousPriceCents : facts.priceCents,
    status: QUOTE_MOVES[move].to,
    lastMove: move,
    version,
    sentVersion: edited ? facts.sentVersion : version,
    sentAt: edited ? facts.sentAt : now,
    passengerSeen: edited ? facts.passengerSeen : 0,
    paymentMode: null,
    acceptedAt: null,
    confirmedAt: null,
  };
  const flags = { tollsIncluded: Number(terms.tollsIncluded), payLater: Number(terms.payLater) };
  return Object.assign(quote, terms, flags);
}

/** Gives a sending's `request` and new `quote`, or its `error`. */
export function decide(sending, facts, now) {
  if (!facts.received) return { error: notFound('request') };
  const { move, refusal } = quotingOutcome({
    requestStatus: requestStatusAt(facts, now),
    quoteStatus: facts.quoteStatus,
    approved: facts.driverStatus === 'approved',
    ownsVehicle: facts.vehicleOwnerId === sending.driver.id,
  });
  if (refusal) return { error: refusalError(refusal) };
  return { request: facts, quote: quoteAfter(move, sending, facts, now) };
}

/** Locks, asks core and writes. Gives each sending's outcome, or nothing if `lock` left it out. */
const sendQuotes = (context, sendings, lock) =>
  transact(context.db, async (trx) => {
    const held = await lock(trx, sendings);
    const facts = await readFacts(trx, held);
    const now = context.clock.now();
    const outcomes = held.map((sending, place) => decide(sending, facts[place], now));

    const allowed = outcomes.filter(({ quote }) => quote);
    const quotes = allowed.map(({ quote }) => quote);
    await writeQuotes(trx, quotes);
    for (const outcome of allowed) {
      outcome.reply = announceQuote(context, trx, outcome.request, outcome.quote);
    }
    const sent = quotes.filter(({ lastMove }) => lastMove === 'send');
    await runHooks(context.hooks.quoteSent, trx, sent);
    return sendings.map((sending) => outcomes[held.indexOf(sending)]);
  });

const sameQuote = (a, b) => a.driver.id === b.driver.id && a.requestId === b.requestId;
const sendWithOthers = coalesced((context, sendings) => sendQuotes(context, sendings, lockFree), {
  size: 16,
  clash: sameQuote,
});

/**
 * Sends a driver's quote, edits it, or sends it again. Quotes that arrive together share a
 * transaction that waits for no lock; one whose driver or request is held then waits alone.
 */
export async function sendQuote(context, driver, requestId, terms) {
  const sending = { driver, requestId, terms };
  const { reply, error } =
    (await sendWithOthers(context, sending)) ?? (await sendQuotes(context, [sending], lockAll))[0];
  if (error) throw error;
  return reply;
}
