import { plural, t } from '@lingui/core/macro';
import { actionsOf } from '@private-driver/core/lifecycle';
import { partySummary, tripTitle } from '@private-driver/core/words/trip';
import { skipToken } from '@reduxjs/toolkit/query';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { DirectoryWait } from '../../../components/places/DirectoryWait';
import { Callout } from '../../../components/ui/Callout';
import { Screen } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { useNow } from '../../../hooks/useNow';
import { useRequestQuery } from '../../../store/tripsApi';
import { useWide } from '../../../styles/useWide';
import { AreaChoices, WiderArea } from './AreaChoices';
import { tripEdited } from './draftSlice';
import { AddAreaPill, MoreAreas } from './MoreAreas';
import { readTimes } from './readDraft';
import { RecipientModes } from './RecipientModes';
import { RequestReview } from './RequestReview';
import { EarlierVersionDialog, ReleaseDialog } from './SendDialogs';
import { SendFooter } from './SendFooter';
import { StepProgress } from './StepProgress';
import { useDraft } from './useDraft';
import { useRecipients } from './useRecipients';
import { useSendDraft } from './useSendDraft';
import { useStepGuard } from './useStepGuard';

function LostFavourites({ recipients: { lostFavourites: count, chosen } }) {
  if (!count) return null;
  const message = chosen.drivers.length
    ? plural(count, {
        one: '# of the drivers you chose is left out: no longer a favourite, or not taking requests.',
        other:
          '# of the drivers you chose are left out: no longer favourites, or not taking requests.',
      })
    : t`None of the drivers you chose can be asked now. Choose who receives it.`;
  return (
    <Callout tone="accent" role="status" title={t`The recipients have changed`} message={message} />
  );
}

function AddedLastTime({ count }) {
  if (!count) return null;
  const message = plural(count, {
    one: 'The earlier request also went to # driver whom you added after sending. This one starts from your first choice.',
    other:
      'The earlier request also went to # drivers whom you added after sending. This one starts from your first choice.',
  });
  return <Callout tone="accent" role="status" message={message} />;
}

function NoVehicleFits({ reach, summary }) {
  if (!reach?.drivers || reach.fitting !== 0) return null;
  const party = partySummary(summary);
  return (
    <Callout
      icon="bus"
      message={t`None of these drivers has one vehicle with room for ${party}. They can offer several vehicles in one quote.`}
    />
  );
}

/** The booking that the draft repeats, for as long as it is on hold and can be released. */
function useHeldBooking({ copyOf }) {
  const { currentData: booking } = useRequestQuery(copyOf?.heldId ?? skipToken);
  return { booking, releasable: Boolean(booking) && actionsOf('passenger', booking).release };
}

function Recipients({ draft, summary, now }) {
  const dispatch = useDispatch();
  const wide = useWide();
  const { trip, route, directory } = draft;
  const { from, to } = route;
  const recipients = useRecipients({ choice: trip, from, to, directory, party: trip.details });
  const { booking, releasable } = useHeldBooking(trip);
  const sender = useSendDraft(recipients.chosen, { pauseAfter: releasable });
  const choosing = { choice: trip, recipients, onChange: (change) => dispatch(tripEdited(change)) };
  const column = wide ? 'flex-1 gap-5' : 'gap-5';

  return (
    <Screen
      wide={wide}
      title={t`Choose drivers`}
      subtitle={tripTitle(summary)}
      footer={
        <View className="w-full max-w-column gap-2 self-center">
          <SendFooter chosen={recipients.chosen} summary={summary} sender={sender} />
        </View>
      }
    >
      <StepProgress step="RecipientsStep" />
      {trip.target === 'favourites' && <LostFavourites recipients={recipients} />}
      <AddedLastTime count={trip.copyOf?.addedCount} />
      <View className={wide ? 'flex-row gap-8' : 'gap-5'}>
        <View className={column}>
          <RequestReview draft={draft} summary={summary} now={now} />
        </View>
        <View className={column}>
          <Section title={t`Who receives it`}>
            <NoVehicleFits reach={recipients.chosen.reach} summary={summary} />
            <RecipientModes {...choosing}>
              <WiderArea {...choosing} />
              <MoreAreas {...choosing} />
              <AreaChoices {...choosing}>
                <AddAreaPill {...choosing} />
              </AreaChoices>
            </RecipientModes>
          </Section>
        </View>
      </View>
      {sender.addressSheet}
      {sender.earlier && <EarlierVersionDialog sender={sender} />}
      {sender.sent && <ReleaseDialog booking={booking} onClose={sender.finish} />}
    </Screen>
  );
}

export function RecipientsStepScreen() {
  const draft = useDraft();
  const now = useNow();
  const { fields } = readTimes(draft.trip, now);
  useStepGuard('RecipientsStep', draft);

  if (!draft.route || draft.route.missing || !fields.departAt) {
    return (
      <Screen title={t`Choose drivers`}>
        <DirectoryWait />
      </Screen>
    );
  }
  const summary = { ...draft.route.summary, ...draft.trip.details, ...fields };
  return <Recipients draft={draft} summary={summary} now={now} />;
}
