import { cancelRefusal, REQUEST_MOVES, requestStatusAt } from '#core';
import { transact } from '../platform/database/index.js';
import { releaseBooking } from './holds.js';
import { readRequest } from './listRequests.js';
import { moveRequests } from './moveRequests.js';
import { ownRequest } from './ownRequest.js';
import { refuseIf } from './refusals.js';
import { holdOf } from './rows.js';

/** Cancels an open request, or releases a booking that is on hold. */
export const cancelRequest = (context, passenger, id) =>
  transact(context.db, async (trx) => {
    const request = await ownRequest(trx, passenger, id);
    const status = requestStatusAt(request, context.clock.now());
    if (holdOf('passenger', request, status)) {
      await releaseBooking(context, trx, 'passenger', request);
    } else {
      refuseIf(cancelRefusal(status));
      await moveRequests(context, trx, REQUEST_MOVES.cancel, (update) =>
        update.where('id', '=', id),
      );
    }
    return readRequest(context, trx, passenger, id);
  });
