import { plural, t } from '@lingui/core/macro';
import { LIMITS } from '@private-driver/core/limits';
import { View } from 'react-native';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { FormControl, FormField } from '../../../components/ui/Form';
import { Section } from '../../../components/ui/Section';
import { Stepper } from '../../../components/ui/Stepper';

function FormCheckbox({ form, name, ...props }) {
  return (
    <FormControl form={form} name={name}>
      {({ value, onChange }) => (
        <ChoiceRow role="checkbox" chosen={value} onPress={() => onChange(!value)} {...props} />
      )}
    </FormControl>
  );
}

const seatsNeeded = (count) =>
  count ? plural(count, { one: '# seat needed', other: '# seats needed' }) : t`None needed`;

export function TermFields({ form, offer }) {
  const optional = { form, placeholder: t`Not stated` };
  return (
    <>
      <Section title={t`Included in the price`}>
        <FormCheckbox form={form} name="tollsIncluded" title={t`Tolls and parking`} />
        <FormControl form={form} name="waitingMinutes">
          {(field) => (
            <Stepper
              label={t`Free waiting`}
              hint={t`Minutes`}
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
              label={t`Child seats`}
              hint={seatsNeeded(offer.childSeats)}
              min={0}
              max={LIMITS.childSeats}
              {...field}
            />
          )}
        </FormControl>
        {offer.type === 'time' && (
          <FormField
            name="kmIncluded"
            label={t`Kilometres included (optional)`}
            inputMode="numeric"
            {...optional}
          />
        )}
      </Section>
      <Section title={t`Your terms`}>
        <FormCheckbox
          form={form}
          name="payLater"
          title={t`Pay after the trip`}
          detail={t`A promise: you cannot then ask for payment in advance`}
        />
        <FormField
          name="freeCancelHours"
          label={t`Free cancellation, hours before`}
          inputMode="numeric"
          {...optional}
        />
        <View className="flex-row flex-wrap gap-3">
          {[
            ['extraHourCents', t`Extra hour, €`],
            ['extraKmCents', t`Extra km, €`],
          ].map(([name, label]) => (
            <View key={name} className="grow basis-32">
              <FormField name={name} label={label} inputMode="decimal" {...optional} />
            </View>
          ))}
        </View>
      </Section>
    </>
  );
}
