import { requestBody } from '@private-driver/core/contracts';

function describes(body, request) {
  const { clientKey: _key, driverIds: _ids, ...fields } = requestBody.parse(body);
  return Object.entries(fields).every(([name, value]) => request[name] === value);
}

/**
 * Whether the reply to `body` is an earlier version of the draft, whose own reply was lost. A reply
 * does not name the chosen favourites, so for those the first body that was `tried` is the clue.
 */
export const isEarlierVersion = (request, body, tried) =>
  !describes(body, request) ||
  (String(tried.driverIds) !== String(body.driverIds) && describes(tried, request));
