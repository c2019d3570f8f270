import { t } from '@lingui/core/macro';
import { LIMITS } from '@private-driver/core/limits';
import { useState } from 'react';
import { View } from 'react-native';
import { PhoneField } from '../../../components/person/PhoneField';
import { FormControl, FormField } from '../../../components/ui/Form';
import { Icon } from '../../../components/ui/Icon';
import { Section } from '../../../components/ui/Section';
import { Stepper } from '../../../components/ui/Stepper';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { useFormValues } from '../../../hooks/useSchemaForm';

function Count({ form, name, min = 0, max = LIMITS[name], ...props }) {
  return (
    <FormControl form={form} name={name}>
      {(state) => <Stepper min={min} max={max} {...state} {...props} />}
    </FormControl>
  );
}

export function TravelNumberField(props) {
  return (
    <FormField
      name="travelNumber"
      label={t`Flight or train number`}
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}

/** Folded away until asked for, and open whenever it holds anything. */
function MoreOptions({ form, withTravelNumber }) {
  const { passengers, childSeats, travelNumber, guestName, guestPhone } = useFormValues(form);
  const holdsAny = Boolean(
    childSeats || guestName || guestPhone || (withTravelNumber && travelNumber),
  );
  const [open, setOpen] = useState(holdsAny);
  if (holdsAny && !open) setOpen(true);

  if (!open) {
    return (
      <Tappable
        aria-expanded={false}
        className="flex-row items-center gap-3 rounded-field border border-edge px-4 py-2.5"
        onPress={() => setOpen(true)}
      >
        <View className="flex-1">
          <Text variant="strong">{t`More options`}</Text>
          <Text variant="small">
            {withTravelNumber
              ? t`Child seats, flight or train, booking for a guest`
              : t`Child seats, booking for a guest`}
          </Text>
        </View>
        <Icon name="chevron-down" size={18} tone="hint" />
      </Tappable>
    );
  }
  return (
    <Section title={t`More options`}>
      <Count
        form={form}
        name="childSeats"
        label={t`Child seats`}
        hint={t`Count each child as a passenger too`}
        icon="happy"
        max={Math.min(passengers || 1, LIMITS.childSeats)}
      />
      {withTravelNumber && <TravelNumberField form={form} />}
      <FormField
        form={form}
        name="guestName"
        label={t`Guest name`}
        hint={t`If you are booking for someone else`}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormField
        as={PhoneField}
        form={form}
        name="guestPhone"
        label={t`Guest phone`}
        hint={t`Only the driver you book sees the guest’s name and phone`}
        autoComplete="off"
      />
    </Section>
  );
}

export function PartyFields({ form, withTravelNumber }) {
  return (
    <>
      <Section title={t`Who is travelling`}>
        <Count form={form} name="passengers" label={t`Passengers`} icon="people" min={1} />
        <Count form={form} name="luggage" label={t`Luggage`} icon="briefcase" />
      </Section>
      <FormField
        multiline
        form={form}
        name="note"
        label={t`Note for the drivers`}
        placeholder={t`Optional: pets, skis, a name sign`}
        limit={LIMITS.note}
      />
      <MoreOptions form={form} withTravelNumber={withTravelNumber} />
    </>
  );
}
