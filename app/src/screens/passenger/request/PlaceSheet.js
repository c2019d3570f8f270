import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { SearchList, SearchRow } from '../../../components/ui/SearchList';
import { Sheet } from '../../../components/ui/Sheet';
import { EmptyState, Waiting } from '../../../components/ui/States';
import { Text } from '../../../components/ui/Text';
import { ENDS, KINDS } from './ends';
import { LocationStatus } from './LocationStatus';

function Heading({ children }) {
  return (
    <Text variant="label" role="heading" aria-level={3} className="pb-1 pt-5">
      {children}
    </Text>
  );
}

function PlaceSearch({ end, draft, location, onLocate, onPick }) {
  const { directory, route, recentPlaces } = draft;
  const [text, setText] = useState('');
  const matches = directory && text.trim() ? directory.searchPlaces(text) : null;
  const otherEnd = end === 'from' ? 'to' : 'from';

  // The other end is dimmed but can be picked, for a trip between two streets of one town.
  function row(place) {
    const isOtherEnd = place.id === route[otherEnd]?.id;
    const tag = isOtherEnd ? ENDS[otherEnd].name : place.iata;
    return (
      <SearchRow
        key={place.id}
        icon={KINDS[place.kind].icon}
        tone={isOtherEnd ? 'muted' : ENDS[end].tone}
        name={place.name}
        ranges={directory.matchedRanges(place.name, text)}
        detail={[place.detail, directory.placeContext(place)].filter(Boolean).join(' · ')}
        trailing={tag && <Chip tone="muted" label={tag} />}
        onPress={() => onPick(place)}
      />
    );
  }

  function beforeTyping() {
    const recent = recentPlaces
      .map(({ id, line }) => ({ ...directory.findPlace(id), detail: line }))
      .filter(({ id }) => id);
    const isRecent = (airport) => recent.some(({ id }) => id === airport.id);
    return (
      <>
        <SearchRow icon="locate" tone="success" name="Use my location" onPress={onLocate} />
        {location.status && (
          <View className="pt-3">
            <LocationStatus location={location} />
          </View>
        )}
        {recent.length > 0 && <Heading>Recent</Heading>}
        {recent.map(row)}
        <Heading>Main airports</Heading>
        {directory
          .mainAirports()
          .filter((airport) => !isRecent(airport))
          .map(row)}
      </>
    );
  }

  return (
    <SearchList
      label={`Search for the ${ENDS[end].name.toLowerCase()}`}
      placeholder="Town, airport or address"
      value={text}
      onChangeText={(typed) => {
        location.cancel();
        setText(typed);
      }}
      submitBehavior="submit"
      onSubmitEditing={() => matches?.length && onPick(matches[0])}
    >
      {directory ? (matches?.map(row) ?? beforeTyping()) : <Waiting />}
      {matches?.length === 0 && (
        <EmptyState
          icon="search-outline"
          title="No place matches"
          message="Try the town alone, or an airport code such as FCO. The street or hotel can be added afterwards."
        />
      )}
    </SearchList>
  );
}

/** The search for one `end`. It stays open, with an empty box, when the end changes. */
export function PlaceSheet({ onClose, ...props }) {
  return (
    <Sheet tall title={ENDS[props.end].prompt} onClose={onClose}>
      <PlaceSearch key={props.end} {...props} />
    </Sheet>
  );
}
