import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Callout, Failure } from '../../components/ui/Callout';
import { Screen } from '../../components/ui/Screen';
import { Unloaded } from '../../components/ui/States';
import {
  useApproveDriverMutation,
  useDriverForReviewQuery,
  useRejectDriverMutation,
} from './adminApi';
import { DriverDossier } from './DriverDossier';
import { ReasonDialog } from './ReasonDialog';
import { useExpiredQuestion } from './useExpiredQuestion';

/** One reading of a profile, from the top. Its decisions hold for the revision that it began with. */
function Review({ driver, onReadAgain }) {
  const { id, status, waiting, documents, vehicles } = driver;
  const navigation = useNavigation();
  const [revision] = useState(driver.revision);
  const [approve, approval] = useApproveDriverMutation();
  const [reject] = useRejectDriverMutation();
  const [rejecting, setRejecting] = useState(false);
  const { askFirst, question } = useExpiredQuestion(vehicles);
  const pending = status === 'pending';
  const toVerify = documents.filter(
    ({ verified, refusalReason }) => !refusalReason && (pending || !verified),
  );

  async function approveAndLeave() {
    const { error } = await approve({ id, revision });
    if (!error && navigation.isFocused()) navigation.goBack();
  }

  async function rejectAndLeave(body) {
    await reject({ id, ...body }).unwrap();
    navigation.goBack();
  }

  const askWhy = { variant: 'danger', onPress: () => setRejecting(true) };
  const changed = driver.revision !== revision && (
    <>
      <Callout
        tone="danger"
        message={t`The driver has just changed their profile. Check it again`}
      />
      <Button label={t`See what changed`} onPress={onReadAgain} />
    </>
  );
  const decision = (waiting || approval.error) && (
    <>
      <Failure error={approval.error} />
      <View className="flex-row flex-wrap gap-2">
        {pending && <Button {...askWhy} className="grow" label={t`Reject`} />}
        {waiting && (
          <Button
            className="grow"
            label={pending ? t`Approve` : t`Approve changes`}
            busy={approval.isLoading}
            onPress={() => askFirst(toVerify, approveAndLeave)}
          />
        )}
      </View>
    </>
  );

  return (
    <Screen title={t`Driver review`} footer={changed || decision}>
      <DriverDossier driver={driver} revision={revision} />
      {status === 'approved' && <Button {...askWhy} compact label={t`Withdraw approval`} />}
      {question}
      {rejecting && (
        <ReasonDialog
          title={t`Reject this driver?`}
          message={
            pending
              ? t`The driver reads your reason, and can submit again.`
              : t`Their live quotes are taken back, and their upcoming bookings go on hold. They read your reason, and can submit again.`
          }
          confirmLabel={t`Reject driver`}
          onConfirm={rejectAndLeave}
          onClose={() => setRejecting(false)}
        />
      )}
    </Screen>
  );
}

export function DriverReviewScreen({ route }) {
  const query = useDriverForReviewQuery(route.params.driverId);
  const [reading, setReading] = useState(0);
  // A review starts from the profile as it is now, never from a saved one.
  const [openedAt] = useState(Date.now);
  const driver = query.fulfilledTimeStamp >= openedAt && query.currentData;
  if (!driver || query.error?.status === 404) {
    return (
      <Screen title={t`Driver review`}>
        <Unloaded query={query} />
      </Screen>
    );
  }
  return (
    <Review
      key={`${driver.id} ${reading}`}
      driver={driver}
      onReadAgain={() => setReading(reading + 1)}
    />
  );
}
