import { lockRows } from '../platform/database/index.js';
import { notFound } from '../platform/errors.js';

/** The row of one of a passenger's requests. A transaction holds it until it ends. */
export const ownRequest = (executor, passenger, id) =>
  executor
    .selectFrom('requests')
    .selectAll()
    .where('id', '=', id)
    .where('passengerId', '=', passenger.id)
    .$if(executor.isTransaction, lockRows(executor))
    .executeTakeFirstOrThrow(() => notFound('request'));
