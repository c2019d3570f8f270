import { LIMITS } from '@private-driver/core/limits';
import { useState } from 'react';
import { View } from 'react-native';
import { FormControl, FormField } from '../../../components/ui/Form';
import { Icon } from '../../../components/ui/Icon';
import { Section } from '../../../components/ui/Section';
import { Stepper } from '../../../components/ui/Stepper';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { PHONE_INPUT } from '../../../components/ui/TextField';
import { useFormValues } from '../../../hooks/useSchemaForm';

function Count({ form, name, min = 0, ...props }) {
  return (
    <FormControl form={form} name={name}>
      {(state) => <Stepper min={min} max={LIMITS[name]} {...state} {...props} />}
    </FormControl>
  );
}

/** Folded away until asked for. It starts open when it holds anything. */
function MoreOptions({ form }) {
  const { childSeats, travelNumber, guestName, guestPhone } = useFormValues(form);
  const [open, setOpen] = useState(Boolean(childSeats || travelNumber || guestName || guestPhone));

  if (!open) {
    return (
      <Tappable
        aria-expanded={false}
        className="flex-row items-center gap-3 rounded-field border border-edge px-4 py-2.5"
        onPress={() => setOpen(true)}
      >
        <View className="flex-1">
          <Text variant="strong">More options</Text>
          <Text variant="small">Child seats, flight or train, booking for a guest</Text>
        </View>
        <Icon name="chevron-down" size={18} tone="hint" />
      </Tappable>
    );
  }
  return (
    <Section title="More options">
      <Count form={form} name="childSeats" label="Child seats" icon="happy" />
      <FormField
        form={form}
        name="travelNumber"
        label="Flight or train number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField
        form={form}
        name="guestName"
        label="Guest name"
        hint="If you are booking for someone else"
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormField
        form={form}
        name="guestPhone"
        label="Guest phone"
        hint="Only the driver you book sees the guest’s name and phone"
        {...PHONE_INPUT}
        autoComplete="off"
      />
    </Section>
  );
}

export function PartyFields({ form }) {
  return (
    <>
      <Section title="Who is travelling">
        <Count form={form} name="passengers" label="Passengers" icon="people" min={1} />
        <Count form={form} name="luggage" label="Luggage" icon="briefcase" />
      </Section>
      <FormField
        multiline
        form={form}
        name="note"
        label="Note for the drivers"
        placeholder="Optional: stops, pets, skis, a name sign"
        limit={LIMITS.note}
      />
      <MoreOptions form={form} />
    </>
  );
}
