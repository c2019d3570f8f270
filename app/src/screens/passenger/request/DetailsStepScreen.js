import { tripDetailsBody } from '@private-driver/core/contracts';
import { tripTitle } from '@private-driver/core/words/trip';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button, IconButton } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useDraft } from './useDraft';
import { useNow } from '../../../hooks/useNow';
import { useOpenStep } from './useOpenStep';
import { useFormValues, useSchemaForm } from '../../../hooks/useSchemaForm';
import { useStepGuard } from './useStepGuard';
import { timeRefused, tripEdited } from './draftSlice';
import { readDeparture, stepNeeded } from './readDraft';
import { DepartureFields } from './DepartureFields';
import { PartyFields } from './PartyFields';
import { StepProgress } from './StepProgress';

function DetailsForm({ draft }) {
  const dispatch = useDispatch();
  const openStep = useOpenStep();
  const now = useNow();
  const [defaultValues] = useState(draft.trip.details);
  const [insisting, setInsisting] = useState(false);
  const { trip, route } = draft;

  const form = useSchemaForm({
    schema: tripDetailsBody,
    defaultValues,
    onSubmit() {
      const { problem, incomplete } = readDeparture(trip, Date.now());
      if (problem && !incomplete) dispatch(timeRefused(problem));
      if (!problem && !draft.timeRefusal) openStep('RecipientsStep');
    },
  });
  const details = useFormValues(form);
  useEffect(() => {
    if (details !== defaultValues) dispatch(tripEdited({ details }));
  }, [details, defaultValues, dispatch]);

  // The field at fault may have scrolled out of sight.
  const isHeldUp = insisting && route && stepNeeded(draft, route, now) === 'DetailsStep';

  return (
    <Screen
      title="Trip details"
      subtitle={route && !route.missing && tripTitle(route.summary)}
      actions={
        <IconButton
          icon="create-outline"
          tone="accent"
          label="Change the route"
          onPress={() => openStep('RouteStep')}
        />
      }
      footer={
        <>
          {isHeldUp && (
            <Text variant="small" role="status" className="text-center">
              One of the fields needs your attention
            </Text>
          )}
          <Button
            label="Next"
            onPress={() => {
              setInsisting(true);
              form.submit();
            }}
          />
        </>
      }
    >
      <StepProgress step="DetailsStep" />
      <DepartureFields
        draft={draft}
        departure={readDeparture(trip, now)}
        now={now}
        insisting={insisting}
      />
      <PartyFields form={form} />
    </Screen>
  );
}

export function DetailsStepScreen() {
  const draft = useDraft();
  useStepGuard('DetailsStep', draft);
  return <DetailsForm key={draft.serial} draft={draft} />;
}
