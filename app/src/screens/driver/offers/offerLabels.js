import { vehicleFits } from '@private-driver/core/trip';

/** The word on an offer's chip: its stage, or what became of the request or the quote. */
export function offerStatus({ stage, status, quote }) {
  if (stage === 'booked') return status;
  if (stage !== 'closed') return stage;
  if (status === 'cancelled' || status === 'expired') return status;
  return quote && quote.status !== 'withdrawn' ? quote.status : stage;
}

/** Whether the passenger of an upcoming booking has been suspended or deleted. */
export const isStranded = ({ stage, status, passenger }) =>
  stage === 'booked' && status === 'booked' && !passenger.available;

/** The smallest vehicle that takes the party, or else the largest. */
export function suggestedVehicle(vehicles, party) {
  const bySize = [...vehicles].sort((a, b) => a.seats - b.seats || a.luggage - b.luggage);
  return bySize.find((vehicle) => vehicleFits(vehicle, party)) ?? bySize.at(-1);
}
