import { t } from '@lingui/core/macro';
import { missingForReview } from '@private-driver/core/papers';
import { profilePartName } from '@private-driver/core/words/papers';
import { View } from 'react-native';
import { useProvedAddress } from '../../../components/person/useProvedAddress';
import { Button } from '../../../components/ui/Button';
import { Failure } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { useSubmitForReviewMutation } from './profileApi';

const steps = missingForReview({ documents: [], areas: [], vehicles: [] }).length;

export function Checklist({ missing }) {
  const done = steps - missing.length;
  const parts = missing.map(({ key }) => profilePartName(key)).join(', ');
  return (
    <Card>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong">{parts ? t`Get ready for review` : t`Ready for review`}</Text>
        <Text tone="accent">{t`${done} of ${steps}`}</Text>
      </View>
      <ProgressBar label={t`Profile`} value={done / steps} />
      <Text tone="muted">
        {parts ? t`Still to add: ${parts}` : t`Submit your profile, and we check your documents.`}
      </Text>
      {missing.length > 0 && <Text variant="small">{t`Each step is saved as a draft.`}</Text>}
    </Card>
  );
}

export function SubmitForReview() {
  const [submit, { error, isLoading }] = useSubmitForReviewMutation();
  const { guard, sheet } = useProvedAddress();
  // The mutation's own state holds the refusal.
  const send = () => guard(() => submit().unwrap()).catch(() => {});
  return (
    <>
      <Failure error={sheet ? null : error} />
      <Button label={t`Submit for review`} busy={isLoading} onPress={send} />
      {sheet}
    </>
  );
}
