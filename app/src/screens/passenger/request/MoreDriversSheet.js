import { plural, t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';
import { ScrollView } from 'react-native';
import { DirectoryWait } from '../../../components/places/DirectoryWait';
import { useDirectory } from '../../../components/places/useDirectory';
import { Button } from '../../../components/ui/Button';
import { Failure } from '../../../components/ui/Callout';
import { Footer } from '../../../components/ui/Screen';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { succeed } from '../../../services/haptics';
import { useAddRecipientsMutation } from '../../../store/tripsApi';
import { AreaChoices, codesOf } from './AreaChoices';
import { BLANK_CHOICE } from './draftTrip';
import { RecipientModes } from './RecipientModes';
import { useRecipients } from './useRecipients';

const OWN_REGION = { ...BLANK_CHOICE, target: 'region' };

/** The first that adds a driver: the departure's region, the arrival's, or the favourites. */
function openingChoice({ modes, withArrival, ends }) {
  const adds = ({ reach }) => reach?.drivers > 0;
  if (modes.region.reach?.drivers !== 0) return OWN_REGION;
  if (adds(withArrival)) return { ...OWN_REGION, areaCodes: codesOf(ends[1].areas) };
  const onlyFavourites = !withArrival.counting && adds(modes.favourites);
  return onlyFavourites ? { ...BLANK_CHOICE, target: 'favourites' } : OWN_REGION;
}

function MoreDrivers({ request, directory, onClose }) {
  const [ownChoice, setOwnChoice] = useState(null);
  const [addRecipients, adding] = useAddRecipientsMutation();
  const trip = {
    directory,
    from: directory.findPlace(request.fromPlaceId),
    to: directory.findPlace(request.toPlaceId),
    party: request,
    requestId: request.id,
  };
  const opening = openingChoice(useRecipients({ ...trip, choice: OWN_REGION }));
  const choice = ownChoice ?? opening;
  const recipients = useRecipients({ ...trip, choice });
  const { chosen } = recipients;
  const count = chosen.reach?.drivers;
  const onChange = (changes) => setOwnChoice({ ...choice, ...changes });

  // The request's count can tell of a Send whose reply was lost.
  const [countBefore] = useState(request.recipientCount);
  const arrived = adding.isError && request.recipientCount > countBefore;
  useEffect(() => {
    if (arrived) onClose();
  }, [arrived, onClose]);

  async function send() {
    // Sending changes the counts, and a second try must go to the same drivers.
    setOwnChoice(choice);
    const { error } = await addRecipients({ requestId: request.id, ...chosen.recipients });
    if (error) return;
    succeed();
    onClose();
  }

  return (
    <>
      <ScrollView contentContainerClassName="px-5 pb-4">
        <RecipientModes onlyNew {...{ choice, recipients, onChange }}>
          <AreaChoices {...{ choice, recipients, onChange }} />
        </RecipientModes>
      </ScrollView>
      <Footer>
        <Failure error={adding.error} />
        {chosen.reach && (
          <Text variant="small" role="status" className="text-center">
            {count
              ? plural(count, {
                  one: '# more driver will receive it',
                  other: '# more drivers will receive it',
                })
              : t`This choice reaches nobody new. Try another area.`}
          </Text>
        )}
        <Button
          label={t`Send`}
          icon="paper-plane"
          busy={adding.isLoading}
          disabled={count === 0 || !chosen.recipients}
          onPress={send}
        />
      </Footer>
    </>
  );
}

/** Sends an open request on to drivers who do not have it yet. */
export function MoreDriversSheet({ request, onClose }) {
  const directory = useDirectory();
  return (
    <Sheet title={t`Send to more drivers`} onClose={onClose}>
      {directory ? <MoreDrivers {...{ request, directory, onClose }} /> : <DirectoryWait />}
    </Sheet>
  );
}
