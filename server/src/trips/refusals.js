import { inLanguage, refusalWords, SOURCE_LANGUAGE } from '#core';
import { ApiError } from '../platform/errors.js';

const STATUS_OF = { forbidden: 403, not_found: 404 };
const FIELD_OF = { unknown_vehicle: 'vehicleId' };

/** Throws a `{code, reason}` from one of core's lifecycle rules. Null passes. */
export function refuseIf(refusal) {
  if (!refusal) return;
  const { code, reason } = refusal;
  const words = () => refusalWords(reason);
  const fields = FIELD_OF[reason] && { [FIELD_OF[reason]]: words };
  throw new ApiError(STATUS_OF[code] ?? 409, code, words, fields);
}

/** The `closedReason` beside a `closedCode`, which is English for every caller. */
export const closedReasonOf = (closedCode) =>
  closedCode && inLanguage(SOURCE_LANGUAGE, () => refusalWords(closedCode));
