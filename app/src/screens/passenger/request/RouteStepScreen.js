import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/ui/Button';
import { ConfirmDialog } from '../../../components/ui/Dialog';
import { MapAboveSheet } from '../../../components/map/RouteMap';
import { Screen } from '../../../components/ui/Screen';
import { Tabs } from '../../../components/ui/Tabs';
import { Text } from '../../../components/ui/Text';
import { BackButton } from '../../../components/ui/TopBar';
import { useDraft } from './useDraft';
import { useOpenStep } from './useOpenStep';
import { copyOffered, draftReplaced, tripEdited } from './draftSlice';
import { radii } from '../../../styles/tokens';
import { RouteFields } from './RouteFields';
import { StepProgress } from './StepProgress';

const SERVICES = [
  { value: 'transfer', label: 'Transfer' },
  { value: 'time', label: 'Time-based' },
];
// The map takes what the sheet leaves of the window, within these bounds.
const SHEET_HEIGHT = 500;
const MAP_HEIGHT = { min: 210, max: 420 };

export function RouteStepScreen() {
  const dispatch = useDispatch();
  const openStep = useOpenStep();
  const draft = useDraft();
  const window = useWindowDimensions();
  const [clearing, setClearing] = useState(false);
  const { trip, route, offeredCopy } = draft;
  const missing = route ? route.missing : 'Loading the list of places…';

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

  return (
    <Screen
      scroll={false}
      className="bg-sheet"
      footer={
        <>
          {missing && (
            <Text variant="small" role="status" className="text-center">
              {missing}
            </Text>
          )}
          <Button
            label="Next"
            disabled={Boolean(missing)}
            onPress={() => openStep('DetailsStep')}
          />
        </>
      }
    >
      <ScrollView
        ref={scroller}
        onContentSizeChange={showHours}
        className="flex-1"
        keyboardShouldPersistTaps="handled"
      >
        <MapAboveSheet
          trip={route?.summary ?? {}}
          covered={radii.sheet}
          height={Math.min(MAP_HEIGHT.max, Math.max(MAP_HEIGHT.min, window.height - SHEET_HEIGHT))}
        />
        <View className="-mt-8 gap-3 rounded-t-sheet border-t border-edge bg-sheet px-5 pb-2 pt-5">
          <StepProgress step="RouteStep" />
          <View className="-mb-2 -mt-1 min-h-11 flex-row flex-wrap content-center items-center justify-between">
            <Text variant="title" role="heading" aria-level={1}>
              {trip.type === 'time' ? 'By the hour' : 'Where to?'}
            </Text>
            {draft.started && (
              <Button
                compact
                variant="quiet"
                label="Start again"
                className="-mr-3"
                onPress={() => setClearing(true)}
              />
            )}
          </View>
          <Tabs
            label="Type of service"
            options={SERVICES}
            value={trip.type}
            onChange={chooseService}
          />
          <RouteFields draft={draft} />
        </View>
      </ScrollView>
      <BackButton filled className="absolute left-3 top-2" />
      {clearing && (
        <ConfirmDialog
          danger
          title="Start again?"
          message="Everything entered for this request is cleared."
          confirmLabel="Clear the draft"
          cancelLabel="Keep my draft"
          onConfirm={() => dispatch(draftReplaced())}
          onClose={() => setClearing(false)}
        />
      )}
      {offeredCopy && (
        <ConfirmDialog
          title="Replace your draft?"
          message="You have a request that is not sent yet. The copied trip would take its place."
          confirmLabel="Replace it"
          cancelLabel="Keep my draft"
          onConfirm={() => {
            dispatch(draftReplaced(offeredCopy));
            openStep('DetailsStep');
          }}
          onClose={() => dispatch(copyOffered(null))}
        />
      )}
    </Screen>
  );
}
