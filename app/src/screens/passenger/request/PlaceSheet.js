import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { DirectoryWait } from '../../../components/places/DirectoryWait';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Chip } from '../../../components/ui/Chip';
import { SearchList, SearchRow } from '../../../components/ui/SearchList';
import { Sheet } from '../../../components/ui/Sheet';
import { EmptyState } from '../../../components/ui/States';
import { Text } from '../../../components/ui/Text';
import { LocationStatus } from './LocationStatus';
import { matchOwnPlaces, ownPlaces } from './ownPlaces';
import { KIND_ICONS, pointLabels } from './pointLabels';
import { useSavedPlacesQuery } from './savedPlacesApi';

const SHOWN_RECENT = 5;

function Group({ title, children }) {
  if (children.length === 0) return null;
  return (
    <>
      <Text variant="label" role="heading" aria-level={3} className="pb-1 pt-5">
        {title}
      </Text>
      {children}
    </>
  );
}

/** A point that the trip already has is dimmed but can be picked, for another street of its town. */
function PlaceRow({ place, slot, draft: { trip, route, directory }, text, onPick }) {
  const { title, detail } = place;
  const used = !title && route.points.find((at) => at.slot !== slot && at.place?.id === place.id);
  const tag = used ? pointLabels(trip, used.slot).name : place.iata;
  const name = title || directory.placeName(place);
  const where = title
    ? directory.shownName(directory.placeLabel(place))
    : directory.placeContext(place);
  return (
    <SearchRow
      icon={place.icon ?? KIND_ICONS[place.kind]}
      tone={used ? 'muted' : slot === 'from' ? 'accent' : 'info'}
      name={name}
      ranges={directory.matchedRanges(name, text)}
      detail={[detail !== title && detail, where].filter(Boolean).join(' · ')}
      trailing={tag && <Chip tone="muted" label={tag} />}
      onPress={() => onPick(place)}
    />
  );
}

function findPlaces(directory, own, text) {
  const { first, inTown } = matchOwnPlaces(directory, own, text);
  const { places, askTown, detail } = directory.readAddress(text);
  return {
    places: [...first, ...places.slice(0, 1), ...inTown, ...places.slice(1)],
    unplacedLine: askTown && first.length === 0 ? (detail ?? '') : null,
  };
}

function PlaceSearch({ slot, draft, location, onLocate, onPick }) {
  const { directory, trip, recentPlaces } = draft;
  const { data: savedPlaces } = useSavedPlacesQuery();
  const [text, setText] = useState('');
  /** The street or hotel that was typed without a town, while its town is being looked for. */
  const [keptLine, setKeptLine] = useState('');
  const own = directory && ownPlaces(directory, savedPlaces, recentPlaces);
  const found = own && text.trim() ? findPlaces(directory, own, text) : null;
  const needsTown = typeof found?.unplacedLine === 'string';

  const pick = (place) => onPick({ ...place, detail: place.detail || keptLine });
  const row = (place) => (
    <PlaceRow
      key={[place.id, place.title].join()}
      {...{ place, slot, draft, text }}
      onPick={pick}
    />
  );
  function askForTown() {
    setKeptLine(found.unplacedLine || keptLine);
    setText('');
  }

  const beforeTyping = () => (
    <>
      <SearchRow icon="locate" tone="success" name={t`Use my location`} onPress={onLocate} />
      {location.status && (
        <View className="pt-3">
          <LocationStatus location={location} />
        </View>
      )}
      <Group title={t`Saved`}>{own.saved.map(row)}</Group>
      <Group title={t`Recent`}>{own.recent.slice(0, SHOWN_RECENT).map(row)}</Group>
      <Group title={t`Main airports`}>
        {directory
          .mainAirports()
          .filter(({ id }) => !own.recent.slice(0, SHOWN_RECENT).some((place) => place.id === id))
          .map(row)}
      </Group>
    </>
  );

  return (
    <SearchList
      key={keptLine}
      label={pointLabels(trip, slot).search}
      placeholder={keptLine ? t`Name of the town` : t`Town, airport or address`}
      value={text}
      onChangeText={(typed) => {
        location.cancel();
        setText(typed);
      }}
      submitBehavior="submit"
      onSubmitEditing={() => (needsTown ? askForTown() : found?.places[0] && pick(found.places[0]))}
    >
      {Boolean(keptLine) && !needsTown && (
        <Callout
          title={t`Which town is it in?`}
          message={t`“${keptLine}” is kept as the street or hotel.`}
        />
      )}
      {needsTown && (
        <Callout role="status" title={t`Which town is it in?`}>
          <Button compact variant="secondary" label={t`Type the town`} onPress={askForTown} />
        </Callout>
      )}
      {directory ? (found?.places.map(row) ?? (!keptLine && beforeTyping())) : <DirectoryWait />}
      {found?.places.length === 0 && !needsTown && (
        <EmptyState
          icon="search-outline"
          title={t`No place matches`}
          message={t`Try the town alone, or an airport code such as FCO. The street or hotel can be added afterwards.`}
        />
      )}
    </SearchList>
  );
}

/** The search for one `slot`. It stays open, with an empty box, when the slot changes. */
export function PlaceSheet({ onClose, ...props }) {
  return (
    <Sheet tall title={pointLabels(props.draft.trip, props.slot).prompt} onClose={onClose}>
      <PlaceSearch key={props.slot} {...props} />
    </Sheet>
  );
}
