import { t } from '@lingui/core/macro';
import { LIMITS } from '@private-driver/core/limits';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button, IconButton } from '../../../components/ui/Button';
import { endsSwapped, placePicked, stopRemoved, tripEdited } from './draftSlice';
import { isStarted, NOWHERE, pointAt } from './draftTrip';
import { PlaceSelector } from './PlaceSelector';
import { PlaceSheet } from './PlaceSheet';
import { StopControls } from './StopControls';

const Action = (props) => <Button compact variant="quiet" {...props} />;
const Remove = (props) => <IconButton icon="close" tone="muted" {...props} />;

const townOf = (place) => place?.municipality ?? place?.id;

/** The points of the route in order, the buttons that add to it, and the search for a place. */
export function RouteFields({ draft, location, searching, onSearch }) {
  const dispatch = useDispatch();
  const { trip, route, directory } = draft;
  const [located, setLocated] = useState(null);
  const isTransfer = trip.type === 'transfer';

  function search(slot) {
    location.cancel();
    onSearch(slot);
  }

  function put(slot, place) {
    const sameTown = townOf(place) === townOf(directory.findPlace(pointAt(trip, slot)?.id));
    dispatch(placePicked({ slot, id: place.id, line: place.detail, sameTown }));
  }

  function pick(place) {
    put(searching, place);
    search(searching === 'from' && isTransfer && !route.to ? 'to' : null);
  }

  // This does not lead on to the arrival: the passenger should first see what was picked.
  const locate = (slot) => () =>
    location.locate((place) => {
      put(slot, place);
      setLocated({ slot, id: place.id });
      onSearch(null);
    });

  const selector = (slot, props) => (
    <PlaceSelector
      key={slot}
      slot={slot}
      draft={draft}
      hint={
        located?.slot === slot &&
        located.id === pointAt(trip, slot).id &&
        t`The nearest place to you. Tap it to choose another.`
      }
      onPress={() => search(slot)}
      {...props}
    />
  );

  function stopSelector({ slot }, index) {
    const number = index + 1;
    return selector(slot, {
      action: (
        <Remove label={t`Remove stop ${number}`} onPress={() => dispatch(stopRemoved(slot))} />
      ),
      children: <StopControls draft={draft} index={index} />,
    });
  }

  const removeEnd = (
    <Remove label={t`Remove the end`} onPress={() => dispatch(tripEdited({ finish: NOWHERE }))} />
  );

  return (
    <View className="gap-2">
      {selector('from')}
      {trip.stops.map(stopSelector)}
      {isTransfer ? selector('to') : trip.finish.id && selector('finish', { action: removeEnd })}
      <View className="-mx-3 -my-1 flex-row flex-wrap justify-between">
        {!trip.from.id && (
          <Action
            icon="locate"
            label={t`Use my location`}
            disabled={!directory}
            onPress={locate('from')}
          />
        )}
        {trip.stops.length < LIMITS.stops && (
          <Action icon="add" label={t`Add a stop`} onPress={() => search(nanoid())} />
        )}
        {isTransfer && isStarted(trip) && (
          <Action
            icon="swap-vertical"
            label={t`Swap`}
            aria-label={t`Swap departure and arrival`}
            onPress={() => dispatch(endsSwapped())}
          />
        )}
        {!isTransfer && !trip.finish.id && (
          <Action
            icon="flag-outline"
            label={t`Ends at…`}
            aria-label={t`Ends at`}
            onPress={() => search('finish')}
          />
        )}
      </View>
      {searching && (
        <PlaceSheet
          slot={searching}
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
