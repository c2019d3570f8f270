import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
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
import { AreaChoices } from './AreaChoices';
import { BLANK_CHOICE } from './draftTrip';
import { RecipientModes } from './RecipientModes';
import { useRecipients } from './useRecipients';

function MoreDrivers({ request, directory, onClose }) {
  const [choice, setChoice] = useState({ ...BLANK_CHOICE, target: 'region' });
  const [addRecipients, adding] = useAddRecipientsMutation();
  const recipients = useRecipients({
    choice,
    directory,
    from: directory.findPlace(request.fromPlaceId),
    to: directory.findPlace(request.toPlaceId),
    party: request,
    requestId: request.id,
  });
  const { chosen } = recipients;
  const count = chosen.reach?.drivers;
  const onChange = (changes) => setChoice({ ...choice, ...changes });

  async function send() {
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
