import { inLanguage, refusalWords, SOURCE_LANGUAGE } from '#core';
import { ApiError } from '../platform/errors.js';

const STATUS_OF = { forbidden: 403, not_found: 404 };
const FIELD_OF = { unknown_vehicle: 'vehicleId' };

/** A `{code, reason}` from one of core's lifecycle rules, as the error to answer with. */
export function refusalError({ code, reason }) {
  const words = () => refusalWords(reason);
  const fields = FIELD_OF[reason] && { [FIELD_OF[reason]]: words };
  return new ApiError(STATUS_OF[code] ?? 409, code, words, fields);
}

export function refuseIf(refusal) {
  if (refusal) throw refusalError(refusal);
}

/** The `closedReason` beside a `closedCode`, which is English for every caller. */
export const closedReasonOf = (closedCode) =>
  closedCode && inLanguage(SOURCE_LANGUAGE, () => refusalWords(closedCode));
