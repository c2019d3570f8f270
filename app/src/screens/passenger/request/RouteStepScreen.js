import { t } from '@lingui/core/macro';
import { roadLine } from '@private-driver/core/words/trip';
import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { MapAboveSheet } from '../../../components/map/RouteMap';
import { useRoads } from '../../../components/map/useRoads';
import { useDirectory } from '../../../components/places/useDirectory';
import { CarFreeNotes, OpenInMaps } from '../../../components/trip/RoadFacts';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Panes } from '../../../components/ui/Panes';
import { Screen } from '../../../components/ui/Screen';
import { Tabs } from '../../../components/ui/Tabs';
import { Text } from '../../../components/ui/Text';
import { BackButton } from '../../../components/ui/TopBar';
import { radii } from '../../../styles/tokens';
import { useWide } from '../../../styles/useWide';
import { classes } from '../../../utils/classes';
import { ReplaceDraftDialog, StartAgainDialog } from './DraftDialogs';
import { tripEdited } from './draftSlice';
import { isStarted } from './draftTrip';
import { SentMeanwhile, TooFewHours } from './DraftWarnings';
import { DurationFields } from './DurationFields';
import { LocationStatus } from './LocationStatus';
import { RouteFields } from './RouteFields';
import { StepProgress } from './StepProgress';
import { useDraft } from './useDraft';
import { useMyLocation } from './useMyLocation';
import { useOpenStep } from './useOpenStep';

// The map takes what the sheet leaves of the window, within these bounds.
const SHEET_HEIGHT = 560;
const MAP_HEIGHT = { min: 190, max: 420 };

/** What is missing, or else the road, over Next. */
function RouteFooter({ route }) {
  const openStep = useOpenStep();
  const places = useDirectory.useFailure();
  const roads = useRoads.useFailure();
  const missing = route ? route.missing : t`Loading the list of places…`;
  const road = route && roadLine(route.summary.route);

  if (places.failed) {
    return (
      <>
        <Callout tone="danger" message={t`The list of places did not load`} />
        <Button
          label={t`Try again`}
          onPress={() => [places, roads].forEach(({ retry }) => retry())}
        />
      </>
    );
  }
  return (
    <>
      {Boolean(missing || road) && (
        <Text variant={missing ? 'small' : 'body'} role="status" className="text-center">
          {missing || road}
        </Text>
      )}
      <Button label={t`Next`} disabled={Boolean(missing)} onPress={() => openStep('DetailsStep')} />
    </>
  );
}

function RouteHeading({ trip }) {
  const [clearing, setClearing] = useState(false);
  return (
    <View className="-mb-2 -mt-1 min-h-11 flex-row flex-wrap content-center items-center justify-between">
      <Text variant="title" role="heading" aria-level={1}>
        {trip.type === 'time' ? t`By the hour` : t`Where to?`}
      </Text>
      {isStarted(trip) && (
        <Button
          compact
          variant="quiet"
          label={t`Start again`}
          className="-mr-3"
          onPress={() => setClearing(true)}
        />
      )}
      {clearing && <StartAgainDialog onClose={() => setClearing(false)} />}
    </View>
  );
}

export function RouteStepScreen() {
  const dispatch = useDispatch();
  const draft = useDraft();
  const { trip, route, directory } = draft;
  const location = useMyLocation(directory);
  const [searching, setSearching] = useState(null);
  const wide = useWide();
  const window = useWindowDimensions();
  const summary = route?.summary ?? {};

  // On a small phone the hours would be below the fold, and Next would send them unseen.
  const scroller = useRef(null);
  const hoursComing = useRef(false);
  function chooseService(type) {
    hoursComing.current = type === 'time' && trip.type !== 'time';
    dispatch(tripEdited({ type }));
  }
  function showHours() {
    if (hoursComing.current) scroller.current.scrollToEnd();
    hoursComing.current = false;
  }

  const mapHeight = Math.min(
    MAP_HEIGHT.max,
    Math.max(MAP_HEIGHT.min, window.height - SHEET_HEIGHT),
  );
  const form = (
    <Screen
      scroll={false}
      pane={wide}
      className="bg-sheet"
      footer={
        <>
          {!searching && <LocationStatus location={location} />}
          <RouteFooter route={route} />
        </>
      }
    >
      <ScrollView
        ref={scroller}
        onContentSizeChange={showHours}
        className="flex-1"
        keyboardShouldPersistTaps="handled"
      >
        <BackButton filled className={wide ? 'ml-4 mt-3' : 'absolute left-3 top-2 z-10'} />
        {!wide && <MapAboveSheet trip={summary} covered={radii.sheet} height={mapHeight} />}
        <View
          className={classes(
            'gap-3 bg-sheet px-5 pb-2 pt-5',
            !wide && '-mt-8 rounded-t-sheet border-t border-edge',
          )}
        >
          <StepProgress step="RouteStep" />
          <RouteHeading trip={trip} />
          <SentMeanwhile draft={draft} />
          <Tabs
            label={t`Type of service`}
            options={[
              { value: 'transfer', label: t`Transfer` },
              { value: 'time', label: t`Time-based` },
            ]}
            value={trip.type}
            onChange={chooseService}
          />
          <RouteFields {...{ draft, location, searching }} onSearch={setSearching} />
          {trip.type === 'time' && (
            <DurationFields
              value={trip.durationHours}
              error={route?.hoursError}
              onChange={(durationHours) => dispatch(tripEdited({ durationHours }))}
            />
          )}
          {route && !route.missing && (
            <>
              <TooFewHours summary={summary} />
              <CarFreeNotes trip={summary} />
              {summary.route && <OpenInMaps trip={summary} />}
            </>
          )}
        </View>
      </ScrollView>
      {draft.offeredTrip && route && <ReplaceDraftDialog draft={draft} />}
    </Screen>
  );

  return <Panes side={form}>{wide && <MapAboveSheet trip={summary} covered={0} />}</Panes>;
}
