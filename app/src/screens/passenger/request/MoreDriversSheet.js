import { AreaPicker } from '../../../components/places/AreaPicker';
import { useAddRecipientsMutation } from '../../../store/tripsApi';

/** Sends an open request on to the drivers of another province. */
export function MoreDriversSheet({ request, onClose }) {
  const [addRecipients] = useAddRecipientsMutation();
  const send = ({ code }) =>
    addRecipients({ requestId: request.id, target: 'province', targetCode: code });
  return <AreaPicker level="province" onPick={send} onClose={onClose} />;
}
