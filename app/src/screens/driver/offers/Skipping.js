import { t } from '@lingui/core/macro';
import { tripTitle } from '@private-driver/core/words/trip';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/ui/Button';
import { Failure } from '../../../components/ui/Callout';
import { Dialog } from '../../../components/ui/Dialog';
import { Text } from '../../../components/ui/Text';
import { useSkipOfferMutation, useUnskipOfferMutation } from '../../../store/tripsApi';
import { useNarrow } from '../../../styles/useNarrow';

/** Takes an offer out of Open, and then calls `onSkipped(offer)`. */
export function SkipButton({ offer, className, onSkipped }) {
  const [skip, { error, isLoading, reset }] = useSkipOfferMutation();
  const Control = useNarrow() ? IconButton : Button;

  async function press() {
    const result = await skip({ requestId: offer.id });
    if (!result.error) onSkipped(offer);
  }

  return (
    <>
      <Control
        {...(Control === Button
          ? { compact: true, variant: 'quiet' }
          : { icon: 'eye-off-outline', tone: 'accent' })}
        className={className}
        label={t`Not interested`}
        disabled={isLoading}
        onPress={press}
      />
      {error && (
        <Dialog
          title={t`The request is still in your list`}
          message={error.message}
          onClose={reset}
          actions={<Button label={t`Close`} onPress={reset} />}
        />
      )}
    </>
  );
}

/** An offer that the driver is not interested in, with the way to undo that. */
export function SkippedNote({ offer, onUndone }) {
  const [unskip, { error, isLoading }] = useUnskipOfferMutation();

  async function undo() {
    const result = await unskip({ requestId: offer.id });
    if (!result.error) onUndone?.(offer);
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-1 rounded-field bg-muted-tint py-1 pl-3.5">
        <View role="status" className="flex-1">
          <Text variant="small">{t`Not interested`}</Text>
          <Text numberOfLines={2}>{tripTitle(offer)}</Text>
        </View>
        <Button compact variant="quiet" label={t`Undo`} busy={isLoading} onPress={undo} />
      </View>
      <Failure error={error} />
    </View>
  );
}
