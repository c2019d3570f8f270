import { t } from '@lingui/core/macro';
import { tripTitle } from '@private-driver/core/words/trip';
import { useDispatch } from 'react-redux';
import { ConfirmDialog } from '../../../components/ui/Dialog';
import { draftReplaced, tripOffered } from './draftSlice';
import { firstStepFor, useOpenStep } from './useOpenStep';

export function StartAgainDialog({ onClose }) {
  const dispatch = useDispatch();
  return (
    <ConfirmDialog
      danger
      title={t`Start again?`}
      message={t`Everything entered for this request is cleared.`}
      confirmLabel={t`Clear the draft`}
      cancelLabel={t`Keep my draft`}
      onConfirm={() => dispatch(draftReplaced())}
      onClose={onClose}
    />
  );
}

/** Asks whether a blank or copied trip may take the place of the draft in progress. */
export function ReplaceDraftDialog({ draft: { trip, route, offeredTrip } }) {
  const dispatch = useDispatch();
  const openStep = useOpenStep();
  const guest = trip.details.guestName.trim();
  const title = tripTitle(route.summary);
  const unsent = guest
    ? t`Your request for ${guest} is not sent yet: ${title}.`
    : t`You have a request that is not sent yet: ${title}.`;
  const outcome = offeredTrip.copyOf
    ? t`The copied trip would take its place.`
    : t`A blank one would take its place.`;

  return (
    <ConfirmDialog
      title={t`Replace your draft?`}
      message={`${unsent} ${outcome}`}
      confirmLabel={offeredTrip.copyOf ? t`Replace it` : t`Start a new request`}
      cancelLabel={t`Keep my draft`}
      onConfirm={() => {
        dispatch(draftReplaced(offeredTrip));
        openStep(firstStepFor(offeredTrip));
      }}
      onClose={() => dispatch(tripOffered(null))}
    />
  );
}
