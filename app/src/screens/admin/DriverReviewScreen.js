import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Failure } from '../../components/ui/Callout';
import { Screen } from '../../components/ui/Screen';
import { Loaded } from '../../components/ui/States';
import {
  useApproveDriverMutation,
  useDriverForReviewQuery,
  useRejectDriverMutation,
} from './adminApi';
import { DriverDossier } from './DriverDossier';
import { ReasonDialog } from './ReasonDialog';

export function DriverReviewScreen({ navigation, route }) {
  const { driverId: id } = route.params;
  const query = useDriverForReviewQuery(id);
  const [approve, approval] = useApproveDriverMutation();
  const [reject] = useRejectDriverMutation();
  const [rejecting, setRejecting] = useState(false);
  const status = query.currentData?.status;
  const pending = status === 'pending';

  async function approveAndLeave() {
    const documentIds = query.currentData.documents.map((document) => document.id);
    const { error } = await approve({ id, documentIds });
    if (!error) navigation.goBack();
  }

  async function rejectAndLeave(body) {
    await reject({ id, ...body }).unwrap();
    navigation.goBack();
  }

  const askWhy = { variant: 'danger', onPress: () => setRejecting(true) };
  const footer = pending && (
    <View className="flex-row flex-wrap gap-2">
      <Button {...askWhy} className="grow" label="Reject" />
      <Button
        className="grow"
        label="Approve"
        busy={approval.isLoading}
        onPress={approveAndLeave}
      />
    </View>
  );

  return (
    <Screen
      title="Driver review"
      footer={
        (footer || approval.error) && (
          <>
            <Failure error={approval.error} />
            {footer}
          </>
        )
      }
    >
      <Loaded query={query}>{(driver) => <DriverDossier driver={driver} />}</Loaded>
      {status === 'approved' && <Button {...askWhy} compact label="Withdraw approval" />}
      {rejecting && (
        <ReasonDialog
          title="Reject this driver?"
          message={
            pending
              ? 'The driver reads your reason, and can submit again.'
              : 'Their live quotes are taken back. They read your reason, and can submit again.'
          }
          confirmLabel="Reject driver"
          onConfirm={rejectAndLeave}
          onClose={() => setRejecting(false)}
        />
      )}
    </Screen>
  );
}
