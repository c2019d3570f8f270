import { cancelRefusal } from './requests.js';

export const OTHER_PARTY = { passenger: 'driver', driver: 'passenger' };

/**
 * A booking's hold as one party sees it, or null. `absences` gives each role null, 'away', or
 * 'back' until the other party has chosen. Each party answers for the other's absence.
 */
export function holdFor(role, absences) {
  const warned = [role, OTHER_PARTY[role]].find((party) => absences[OTHER_PARTY[party]]);
  return warned ? { warned, returned: absences[OTHER_PARTY[warned]] === 'back' } : null;
}

/** Why a party cannot `keep` or `release` a booking, as `{code, reason}`, or null when they can. */
export function holdRefusal(moveName, role, { status, hold }) {
  if (status === 'cancelled' || status === 'expired') return cancelRefusal(status);
  if (!hold) return { code: 'wrong_state', reason: 'not_on_hold' };
  if (hold.warned !== role) return { code: 'wrong_state', reason: 'not_your_choice' };
  const tooEarly = moveName === 'keep' && !hold.returned;
  return tooEarly ? { code: 'wrong_state', reason: 'still_away' } : null;
}
