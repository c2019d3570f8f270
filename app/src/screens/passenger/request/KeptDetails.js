import { t } from '@lingui/core/macro';
import { formatPhone } from '@private-driver/core/phone';
import { childSeatsLine } from '@private-driver/core/words/trip';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { useFormValues } from '../../../hooks/useSchemaForm';
import { BLANK_TRIP } from './draftTrip';

const PERSONAL = ['guestName', 'guestPhone', 'travelNumber', 'childSeats', 'note'];

/** What a copy still holds of the `copied` details that belonged to one guest or one day. */
export function KeptDetails({ form, copied }) {
  const values = useFormValues(form);
  const kept = PERSONAL.filter((name) => copied[name] && values[name] === copied[name]);
  if (kept.length === 0) return null;

  const { guestName: guest, travelNumber, note } = values;
  const lines = {
    guestName: t`Guest: ${guest}`,
    guestPhone: formatPhone(values.guestPhone),
    travelNumber: t`Flight or train: ${travelNumber}`,
    childSeats: childSeatsLine(values.childSeats),
    note: t`Note: ${note}`,
  };
  const clear = () =>
    kept.forEach((name) => form.api.setFieldValue(name, BLANK_TRIP.details[name]));

  return (
    <Callout
      icon="copy"
      title={t`Kept from the earlier request`}
      message={kept.map((name) => lines[name]).join('\n')}
    >
      <Button compact variant="neutral" label={t`Clear these`} onPress={clear} />
    </Callout>
  );
}
