import { t } from '@lingui/core/macro';
import { tripTitle } from '@private-driver/core/words/trip';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { DirectoryWait } from '../../../components/places/DirectoryWait';
import { Button, IconButton } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useNow } from '../../../hooks/useNow';
import { useFormValues, useSchemaForm } from '../../../hooks/useSchemaForm';
import { DepartureFields } from './DepartureFields';
import { timeRefused, tripEdited } from './draftSlice';
import { ReturnTooEarly, SentMeanwhile } from './DraftWarnings';
import { KeptDetails } from './KeptDetails';
import { PartyFields, TravelNumberField } from './PartyFields';
import { detailsProblem, detailsSchema, readTimes } from './readDraft';
import { ReturnFields } from './ReturnFields';
import { StepProgress } from './StepProgress';
import { useDraft } from './useDraft';
import { useOpenStep } from './useOpenStep';
import { useStepGuard } from './useStepGuard';

function DetailsForm({ draft }) {
  const dispatch = useDispatch();
  const openStep = useOpenStep();
  const now = useNow();
  const [defaultValues] = useState(draft.trip.details);
  const [insisting, setInsisting] = useState(false);
  const { trip, route } = draft;

  const form = useSchemaForm({
    schema: detailsSchema,
    defaultValues,
    onSubmit() {
      const { departure, back } = readTimes(trip, Date.now());
      if (departure.problem && !departure.incomplete) dispatch(timeRefused(departure.problem));
      if (!departure.problem && !back?.problem && !draft.timeRefusal) openStep('RecipientsStep');
    },
  });
  const details = useFormValues(form);
  useEffect(() => {
    if (details !== defaultValues) dispatch(tripEdited({ details }));
  }, [details, defaultValues, dispatch]);

  const { departure, back, fields } = readTimes(trip, now);
  const summary = { ...route.summary, ...fields };
  const meetsArrival = ['airport', 'station'].includes(route.from.kind);
  // The field at fault may have scrolled out of sight.
  const problem = insisting && detailsProblem(draft, now);

  return (
    <Screen
      title={t`Trip details`}
      subtitle={tripTitle(summary)}
      actions={
        <IconButton
          icon="create-outline"
          tone="accent"
          label={t`Change the route`}
          onPress={() => openStep('RouteStep')}
        />
      }
      footer={
        <>
          {Boolean(problem) && (
            <Text variant="small" tone="danger" role="status" className="text-center">
              {problem}
            </Text>
          )}
          <Button
            label={t`Next`}
            onPress={() => {
              setInsisting(true);
              form.submit();
            }}
          />
        </>
      }
    >
      <StepProgress step="DetailsStep" />
      <SentMeanwhile draft={draft} />
      {trip.copyOf && <KeptDetails form={form} copied={trip.copyOf.details} />}
      <DepartureFields {...{ draft, departure, summary, now, insisting }} />
      {meetsArrival && (
        <TravelNumberField form={form} hint={t`Optional. It lets the driver follow a delay`} />
      )}
      {trip.type === 'transfer' && (
        <ReturnFields reading={back} {...{ trip, summary, now, insisting }} />
      )}
      <ReturnTooEarly {...{ trip, summary, now }} />
      <PartyFields form={form} withTravelNumber={!meetsArrival} />
    </Screen>
  );
}

export function DetailsStepScreen() {
  const draft = useDraft();
  useStepGuard('DetailsStep', draft);

  if (!draft.route || draft.route.missing) {
    return (
      <Screen title={t`Trip details`}>
        <DirectoryWait />
      </Screen>
    );
  }
  return <DetailsForm key={draft.serial} draft={draft} />;
}
