import { t } from '@lingui/core/macro';
import { tripTitle } from '@private-driver/core/words/trip';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button, IconButton } from '../../../components/ui/Button';
import { Failure } from '../../../components/ui/Callout';
import { Dialog } from '../../../components/ui/Dialog';
import { Text } from '../../../components/ui/Text';
import { patchOffer } from '../../../store/tripCache';
import { useSkipOfferMutation, useUnskipOfferMutation } from '../../../store/tripsApi';
import { useNarrow } from '../../../styles/useNarrow';

/** A skip or its undoing. `move` gives whether it worked; lists that are off screen follow it too. */
function useSkipping([trigger, state], { id }) {
  const dispatch = useDispatch();
  async function move() {
    const { data } = await trigger({ requestId: id });
    if (data) dispatch(patchOffer(id, () => ({ skipped: data.skipped })));
    return Boolean(data);
  }
  return { move, ...state };
}

/** Takes an offer out of Open, and then calls `onSkipped(offer)`. */
export function SkipButton({ offer, className, onSkipped }) {
  const { move, error, isLoading, reset } = useSkipping(useSkipOfferMutation(), offer);
  const Control = useNarrow() ? IconButton : Button;

  async function press() {
    if (await move()) onSkipped(offer);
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
  const { move, error, isLoading } = useSkipping(useUnskipOfferMutation(), offer);

  async function undo() {
    if (await move()) onUndone?.(offer);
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
