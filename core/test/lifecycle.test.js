import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  actionsOf,
  cancelRefusal,
  CLOSED_CODES,
  holdFor,
  payNowRefusal,
  quotingOutcome,
  rejectionCode,
  offerStage,
  QUOTE_MOVES,
  QUOTE_STATUSES,
  quoteRefusal,
  quoteStatusUnder,
  REQUEST_STATUSES,
  requestStatusAt,
} from '../src/lifecycle/index.js';
import { DAY } from '../src/time.js';
import { refusalWords } from '../src/words/refusals.js';

const ANY_QUOTE = [null, ...QUOTE_STATUSES];
const EVERY_STATE = REQUEST_STATUSES.flatMap((requestStatus) =>
  ANY_QUOTE.map((quoteStatus) => ({ requestStatus, quoteStatus })),
);
const PEOPLES_MOVES = ['send', 'edit', 'withdraw', 'accept', 'unaccept', 'decline', 'confirm'];

/** Written apart from the table under test: role, quote status, move and where it leads. */
const ALLOWED_WHILE_OPEN = [
  ['driver', null, 'send', 'sent'],
  ['driver', 'withdrawn', 'send', 'sent'],
  ['driver', 'rejected', 'send', 'sent'],
  ['driver', 'sent', 'edit', 'sent'],
  ['driver', 'sent', 'withdraw', 'withdrawn'],
  ['driver', 'accepted', 'decline', 'declined'],
  ['driver', 'accepted', 'confirm', 'booked'],
  ['passenger', 'sent', 'accept', 'accepted'],
  ['passenger', 'accepted', 'unaccept', 'sent'],
];

const quoteMovesFor = (role, state) =>
  Object.keys(QUOTE_MOVES).filter(
    (name) => QUOTE_MOVES[name].actor === role && !quoteRefusal(name, state),
  );

test('every role has exactly its moves in every state', () => {
  for (const state of EVERY_STATE) {
    for (const role of ['passenger', 'driver', 'admin']) {
      const expected = ALLOWED_WHILE_OPEN.filter(
        ([who, from]) =>
          state.requestStatus === 'open' && who === role && from === state.quoteStatus,
      ).map(([, , move, to]) => [move, to]);
      const offered = quoteMovesFor(role, state).map((move) => [move, QUOTE_MOVES[move].to]);
      assert.deepEqual(offered, expected, `${role} in ${JSON.stringify(state)}`);
    }
  }
});

test('every other move is refused with a code and a reason', () => {
  for (const state of EVERY_STATE) {
    const offered = ['passenger', 'driver'].flatMap((role) => quoteMovesFor(role, state));
    for (const move of PEOPLES_MOVES.filter((name) => !offered.includes(name))) {
      const { code, reason } = quoteRefusal(move, state);
      assert.match(code, /^(already_booked|request_closed|wrong_state)$/);
      assert.match(refusalWords(reason), /^[A-Z].+/);
    }
  }
});

test('a losing driver reads who won ahead of any other reason', () => {
  for (const requestStatus of ['booked', 'completed']) {
    for (const quoteStatus of ANY_QUOTE.filter((status) => status !== 'booked')) {
      assert.deepEqual(quoteRefusal('confirm', { requestStatus, quoteStatus }), {
        code: 'already_booked',
        reason: 'booked_by_another',
      });
    }
  }
});

test('closing a request rejects its live quotes and leaves the rest', () => {
  for (const { requestStatus, quoteStatus } of EVERY_STATE) {
    const released = requestStatus === 'cancelled' && quoteStatus === 'booked';
    const rejected =
      released || (requestStatus !== 'open' && ['sent', 'accepted'].includes(quoteStatus));
    assert.equal(quoteStatusUnder(requestStatus, quoteStatus), rejected ? 'rejected' : quoteStatus);
  }
});

test('a driver finds each offer under one stage, and a closed one says why', () => {
  const stages = (requestStatus) =>
    ANY_QUOTE.map((quoteStatus) => offerStage({ requestStatus, quoteStatus }).stage).join(' ');
  assert.equal(stages('open'), 'open quoted accepted booked open closed open');
  assert.equal(stages('booked'), 'closed closed closed booked closed closed closed');
  for (const { stage, closedCode } of EVERY_STATE.map(offerStage)) {
    assert.equal(CLOSED_CODES.includes(closedCode), stage === 'closed');
  }
});

test('time expires an open request at departure and completes a booked one a day later', () => {
  const departAt = Date.parse('2027-07-10T08:00:00Z');
  const statusesAt = (now) =>
    REQUEST_STATUSES.map((status) => requestStatusAt({ status, departAt }, now)).join(' ');
  assert.equal(statusesAt(departAt - 1), 'open booked cancelled expired completed');
  assert.equal(statusesAt(departAt), 'expired booked cancelled expired completed');
  assert.equal(statusesAt(departAt + DAY - 1), 'expired booked cancelled expired completed');
  assert.equal(statusesAt(departAt + DAY), 'expired completed cancelled expired completed');
});

test('only an open request can be cancelled', () => {
  assert.deepEqual(
    REQUEST_STATUSES.map((status) => cancelRefusal(status)?.code),
    [undefined, 'already_booked', 'request_closed', 'request_closed', 'already_booked'],
  );
});

test('a return puts off completion, and a hold ends the booking at its next departure', () => {
  const trip = { status: 'booked', departAt: DAY, returnAt: 5 * DAY };
  assert.equal(requestStatusAt(trip, 6 * DAY - 1), 'booked');
  assert.equal(requestStatusAt(trip, 6 * DAY), 'completed');
  assert.equal(requestStatusAt({ ...trip, status: 'open' }, DAY), 'expired');
  const held = { ...trip, holdUntil: 5 * DAY };
  const statuses = [5 * DAY - 1, 5 * DAY, 9 * DAY].map((now) => requestStatusAt(held, now));
  assert.deepEqual(statuses, ['booked', 'cancelled', 'cancelled']);
});

test('a rejected quote says why, and is closed to its driver only until they are back', () => {
  const suspended = { requestStatus: 'open', quoteStatus: 'rejected' };
  assert.equal(rejectionCode(suspended), 'driver_unavailable');
  assert.equal(offerStage({ ...suspended, approved: false }).closedCode, 'driver_unavailable');
  assert.equal(offerStage(suspended).stage, 'open');
  const released = { requestStatus: 'cancelled', quoteStatus: 'booked', confirmed: true };
  assert.equal(offerStage(released).closedCode, 'released');
  assert.equal(rejectionCode({ requestStatus: 'open', quoteStatus: 'declined' }), null);
});

test('terms are sent or edited only by an approved driver with their own vehicle', () => {
  const state = { requestStatus: 'open', quoteStatus: null, approved: true, ownsVehicle: true };
  const outcome = (changes) => {
    const { move, refusal } = quotingOutcome({ ...state, ...changes });
    return move ?? refusal.reason;
  };
  assert.equal(outcome({}), 'send');
  assert.equal(outcome({ quoteStatus: 'sent' }), 'edit');
  assert.equal(outcome({ quoteStatus: 'accepted' }), 'quote_accepted');
  assert.equal(outcome({ approved: false }), 'not_approved');
  assert.equal(outcome({ ownsVehicle: false }), 'unknown_vehicle');
  assert.equal(outcome({ requestStatus: 'booked', approved: false }), 'booked_by_another');
});

test('a promise of paying afterwards comes before any other word on paying in advance', () => {
  const able = { payLater: false, paypalSetUp: true, hasPaypalId: true };
  assert.equal(payNowRefusal(able), null);
  assert.equal(payNowRefusal({ ...able, hasPaypalId: false }).code, 'no_paypal_id');
  assert.equal(payNowRefusal({ payLater: true }).code, 'pay_later_promised');
});

test('each party answers for the absence of the other', () => {
  const both = { passenger: 'back', driver: 'away' };
  assert.deepEqual(holdFor('passenger', both), { warned: 'passenger', returned: false });
  assert.deepEqual(holdFor('driver', both), { warned: 'driver', returned: true });
  assert.deepEqual(holdFor('driver', { driver: 'back' }), { warned: 'passenger', returned: true });
  assert.equal(holdFor('driver', {}), null);
});

test('one function gives the buttons of each role', () => {
  const buttons = (...state) =>
    Object.entries(actionsOf(...state))
      .flatMap(([name, shown]) => (shown ? [name] : []))
      .sort()
      .join(' ');
  const open = { status: 'open' };
  assert.equal(buttons('passenger', open, { status: 'accepted' }), 'addRecipients cancel unaccept');
  assert.equal(buttons('driver', { ...open, stage: 'open', quote: null }), 'send skip');
  assert.equal(buttons('driver', { ...open, stage: 'closed', quote: { status: 'rejected' } }), '');

  const booked = { status: 'booked', payment: { status: 'failed', processing: false } };
  const held = (returned) => ({ ...booked, onHold: true, hold: { warned: 'passenger', returned } });
  assert.equal(buttons('passenger', booked), 'pay');
  assert.equal(buttons('passenger', held(false)), 'release');
  assert.equal(buttons('passenger', held(true)), 'keep release');
  assert.equal(buttons('driver', held(true), { status: 'booked' }), '');
  assert.equal(buttons('passenger', { status: 'completed', review: null }), 'review');
});
