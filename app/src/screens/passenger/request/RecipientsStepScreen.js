import { formatItalianTime } from '@private-driver/core/words/time';
import { counted } from '@private-driver/core/trip';
import { partySummary, tripTitle } from '@private-driver/core/words/trip';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/ui/Button';
import { Callout, Failure } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { Dialog } from '../../../components/ui/Dialog';
import { Screen } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { Waiting } from '../../../components/ui/States';
import { Text } from '../../../components/ui/Text';
import { TripFacts, TripRoute } from '../../../components/trip/TripSummary';
import { useDraft } from './useDraft';
import { useNow } from '../../../hooks/useNow';
import { useOpenStep } from './useOpenStep';
import { useRecipients } from './useRecipients';
import { useSendDraft } from './useSendDraft';
import { useStepGuard } from './useStepGuard';
import { readDeparture } from './readDraft';
import { RecipientModes } from './RecipientModes';
import { StepProgress } from './StepProgress';

const TITLE = 'Choose drivers';
const DOUBLE_TAP_MS = 500;

/** Send takes the place of Step 2's Next, so the second half of a double tap must not reach it. */
function useJustOpened() {
  const [justOpened, setJustOpened] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setJustOpened(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return justOpened;
}

function SummaryPart({ label, step, children }) {
  const openStep = useOpenStep();
  return (
    <View className="flex-row gap-2">
      <View className="flex-1">{children}</View>
      <IconButton
        icon="create-outline"
        tone="accent"
        label={label}
        className="-mr-2 -mt-2.5"
        onPress={() => openStep(step)}
      />
    </View>
  );
}

function EarlierVersionDialog({ sender: { earlier, replaceEarlier, keepEarlier, dismiss } }) {
  const when = formatItalianTime(earlier.departAt);
  return (
    <Dialog
      title="An earlier version was sent"
      message={`It reached the drivers before you made changes: ${tripTitle(earlier)}, ${when}, ${partySummary(earlier)}.`}
      onClose={dismiss}
      actions={
        <>
          <Button
            label={earlier.status === 'open' ? 'Cancel it and send this one' : 'Send this one too'}
            onPress={replaceEarlier}
          />
          <Button compact variant="quiet" label="Keep only the earlier one" onPress={keepEarlier} />
        </>
      }
    />
  );
}

function Recipients({ draft, summary }) {
  const recipients = useRecipients(draft);
  const mode = recipients.modes[recipients.target];
  const sender = useSendDraft(mode.recipients);
  const justOpened = useJustOpened();
  const { drivers, fitting } = mode.reach ?? {};

  return (
    <Screen
      title={TITLE}
      subtitle={tripTitle(summary)}
      footer={
        <>
          <Failure error={sender.error} />
          {mode.reach && (
            <Text variant="small" role="status" className="text-center">
              {drivers
                ? `${counted(drivers, 'driver')} will receive it`
                : 'No driver would receive it'}
            </Text>
          )}
          <Button
            label="Send"
            icon="paper-plane"
            busy={justOpened || sender.sending}
            disabled={drivers === 0 || !mode.recipients}
            onPress={sender.send}
          />
        </>
      }
    >
      <StepProgress step="RecipientsStep" />
      <Section title="Who receives it">
        <RecipientModes draft={draft} recipients={recipients} />
      </Section>
      {drivers > 0 && fitting === 0 && (
        <Callout
          tone="accent"
          message={`None of these drivers has one vehicle with room for ${partySummary(summary)}. They can still quote.`}
        />
      )}
      <Section title="Your request">
        <Card>
          <SummaryPart label="Change the route" step="RouteStep">
            <TripRoute trip={summary} />
          </SummaryPart>
          <View className="h-px bg-hairline" />
          <SummaryPart label="Change the details" step="DetailsStep">
            <TripFacts trip={summary} />
          </SummaryPart>
        </Card>
      </Section>
      {sender.earlier && <EarlierVersionDialog sender={sender} />}
    </Screen>
  );
}

export function RecipientsStepScreen() {
  const draft = useDraft();
  const { departAt } = readDeparture(draft.trip, useNow());
  useStepGuard('RecipientsStep', draft);

  if (!draft.route || draft.route.missing || !departAt) {
    return (
      <Screen title={TITLE}>
        <Waiting />
      </Screen>
    );
  }
  const summary = { ...draft.route.summary, ...draft.trip.details, departAt };
  return <Recipients draft={draft} summary={summary} />;
}
