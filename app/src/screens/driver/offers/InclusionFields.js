import { LIMITS } from '@private-driver/core/limits';
import { counted } from '@private-driver/core/trip';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { FormControl, FormField } from '../../../components/ui/Form';
import { Section } from '../../../components/ui/Section';
import { Stepper } from '../../../components/ui/Stepper';

export function InclusionFields({ form, offer }) {
  return (
    <Section title="Included in the price">
      <FormControl form={form} name="tollsIncluded">
        {({ value, onChange }) => (
          <ChoiceRow
            role="checkbox"
            title="Tolls and parking"
            chosen={value}
            onPress={() => onChange(!value)}
          />
        )}
      </FormControl>
      <FormControl form={form} name="waitingMinutes">
        {(field) => (
          <Stepper
            label="Free waiting"
            hint="Minutes"
            min={0}
            max={LIMITS.waitingMinutes}
            step={15}
            {...field}
          />
        )}
      </FormControl>
      <FormControl form={form} name="childSeats">
        {(field) => (
          <Stepper
            label="Child seats"
            hint={offer.childSeats ? `${counted(offer.childSeats, 'seat')} needed` : 'None needed'}
            min={0}
            max={LIMITS.childSeats}
            {...field}
          />
        )}
      </FormControl>
      {offer.type === 'time' && (
        <FormField
          form={form}
          name="kmIncluded"
          label="Kilometres included (optional)"
          inputMode="numeric"
        />
      )}
    </Section>
  );
}
