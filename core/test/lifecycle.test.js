import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  cancelRefusal,
  offerStanding,
  QUOTE_MOVES,
  QUOTE_STATUSES,
  quoteRefusal,
  quoteStatusUnder,
  REQUEST_STATUSES,
  requestStatusAt,
} from '../src/lifecycle/index.js';
import { DAY } from '../src/time.js';

const ANY_QUOTE = [null, ...QUOTE_STATUSES];
const EVERY_STATE = REQUEST_STATUSES.flatMap((requestStatus) =>
  ANY_QUOTE.map((quoteStatus) => ({ requestStatus, quoteStatus })),
);
const PEOPLES_MOVES = ['send', 'edit', 'withdraw', 'accept', 'decline', 'confirm'];

/** Written apart from the table under test: role, quote status, move and where it leads. */
const ALLOWED_WHILE_OPEN = [
  ['driver', null, 'send', 'sent'],
  ['driver', 'withdrawn', 'send', 'sent'],
  ['driver', 'sent', 'edit', 'sent'],
  ['driver', 'sent', 'withdraw', 'withdrawn'],
  ['driver', 'accepted', 'decline', 'declined'],
  ['driver', 'accepted', 'confirm', 'booked'],
  ['passenger', 'sent', 'accept', 'accepted'],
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
      const { code, message } = quoteRefusal(move, state);
      assert.match(code, /^(already_booked|request_closed|wrong_state)$/);
      assert.match(message, /^[A-Z].+/);
    }
  }
});

test('a losing driver reads who won ahead of any other reason', () => {
  for (const requestStatus of ['booked', 'completed']) {
    for (const quoteStatus of ANY_QUOTE.filter((status) => status !== 'booked')) {
      assert.deepEqual(quoteRefusal('confirm', { requestStatus, quoteStatus }), {
        code: 'already_booked',
        message: 'Already booked by another driver',
      });
    }
  }
});

test('closing a request rejects its live quotes and leaves the rest', () => {
  for (const { requestStatus, quoteStatus } of EVERY_STATE) {
    const rejected = requestStatus !== 'open' && ['sent', 'accepted'].includes(quoteStatus);
    assert.equal(quoteStatusUnder(requestStatus, quoteStatus), rejected ? 'rejected' : quoteStatus);
  }
});

test('a driver finds each offer under one stage, and a closed one says why', () => {
  const stages = (requestStatus) =>
    ANY_QUOTE.map((quoteStatus) => offerStanding({ requestStatus, quoteStatus }).stage).join(' ');
  assert.equal(stages('open'), 'open quoted accepted booked closed closed open');
  assert.equal(stages('booked'), 'closed closed closed booked closed closed closed');
  for (const { stage, closedReason } of EVERY_STATE.map(offerStanding)) {
    assert.equal(closedReason !== null, stage === 'closed');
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
