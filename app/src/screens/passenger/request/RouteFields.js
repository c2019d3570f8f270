import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/ui/Button';
import { useMyLocation } from './useMyLocation';
import { endsSwapped, placePicked, tripEdited } from './draftSlice';
import { DurationFields } from './DurationFields';
import { LocationStatus } from './LocationStatus';
import { PlaceSelector } from './PlaceSelector';
import { PlaceSheet } from './PlaceSheet';

/** The departure, with the arrival of a transfer or the hours of a time-based service. */
export function RouteFields({ draft }) {
  const dispatch = useDispatch();
  const { trip, route, directory } = draft;
  const location = useMyLocation(directory);
  const [searching, setSearching] = useState(null);
  const [located, setLocated] = useState(null);
  const isTransfer = trip.type === 'transfer';

  function search(end) {
    location.cancel();
    setSearching(end);
  }

  function pick({ id, detail }) {
    dispatch(placePicked({ end: searching, id, line: detail }));
    search(searching === 'from' && isTransfer && !route.to ? 'to' : null);
  }

  // This does not lead on to the arrival: the passenger should first see what was picked.
  const locate = (end) => () =>
    location.locate(({ id }) => {
      dispatch(placePicked({ end, id }));
      setLocated({ end, id });
      setSearching(null);
    });

  const selector = (end) => (
    <PlaceSelector
      end={end}
      draft={draft}
      hint={
        located?.end === end &&
        located.id === trip[end].id &&
        'The nearest place to you. Tap it to choose another.'
      }
      onPress={() => search(end)}
    />
  );

  return (
    <View className="gap-2">
      {selector('from')}
      {isTransfer && selector('to')}
      <View className="-mx-3 -my-1 flex-row flex-wrap justify-between">
        <Button
          compact
          variant="quiet"
          icon="locate"
          label="Use my location"
          disabled={!directory}
          onPress={locate('from')}
        />
        {isTransfer && draft.started && (
          <Button
            compact
            variant="quiet"
            icon="swap-vertical"
            label="Swap"
            aria-label="Swap departure and arrival"
            onPress={() => dispatch(endsSwapped())}
          />
        )}
      </View>
      {!searching && <LocationStatus location={location} />}
      {!isTransfer && (
        <DurationFields
          value={trip.durationHours}
          error={route?.errors.duration}
          onChange={(durationHours) => dispatch(tripEdited({ durationHours }))}
        />
      )}
      {searching && (
        <PlaceSheet
          end={searching}
          draft={draft}
          location={location}
          onLocate={locate(searching)}
          onPick={pick}
          onClose={() => search(null)}
        />
      )}
    </View>
  );
}
