import { t } from '@lingui/core/macro';
import {
  countryOfPhone,
  formatPhone,
  hasCountryCode,
  HOME_COUNTRY,
  phoneCountries,
  readPhone,
  withCountry,
} from '@private-driver/core/phone';
import { useState } from 'react';
import { deviceCountry } from '../../services/deviceCountry';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { PHONE_INPUT, TextField } from '../ui/TextField';
import { countryName, CountrySheet } from './CountrySheet';

const COUNTRIES = new Map(phoneCountries().map(({ country, prefix }) => [country, prefix]));
const FIRST_COUNTRY = COUNTRIES.has(deviceCountry) ? deviceCountry : HOME_COUNTRY;

/** A value that came from outside is shown as the server will read it. */
const entryFor = (value) => ({
  value,
  typed: readPhone(value) ? formatPhone(value) : value,
  country: (value && countryOfPhone(value)) || FIRST_COUNTRY,
});

const withoutCode = (typed, prefix) => typed.trim().replace(/^00/, '+').replace(prefix, '').trim();

/**
 * A phone number with its country, which starts as the device's. `value` is text for the `phone`
 * contract, and so carries that country's code even when none was typed.
 */
export function PhoneField({ value, onChangeText, hint, ...props }) {
  const [entry, setEntry] = useState(() => entryFor(value));
  const [choosing, setChoosing] = useState(false);
  if (entry.value !== value) setEntry(entryFor(value));

  const { typed } = entry;
  const country = (hasCountryCode(typed) && countryOfPhone(typed)) || entry.country;
  const prefix = COUNTRIES.get(country);
  const shortName = `${country} ${prefix}`;
  const name = countryName(country);
  const number = formatPhone(readPhone(value));

  function change(changes) {
    const next = { ...entry, ...changes };
    next.value = withCountry(next.typed, next.country);
    setEntry(next);
    onChangeText(next.value);
  }

  function choose(chosen) {
    setChoosing(false);
    change({ country: chosen, typed: withoutCode(typed, prefix) });
  }

  return (
    <>
      <TextField
        {...PHONE_INPUT}
        value={typed}
        onChangeText={(text) => change({ typed: text })}
        hint={number ? t`Read as ${number} (${name})` : hint}
        trailing={
          <Tappable
            aria-label={t`Country code: ${shortName}, ${name}`}
            className="flex-row items-center gap-1 border-l border-hairline pl-3 pr-2"
            onPress={() => setChoosing(true)}
          >
            <Text tone="accent">{shortName}</Text>
            <Icon name="chevron-down" size={14} tone="hint" />
          </Tappable>
        }
        {...props}
      />
      {choosing && (
        <CountrySheet first={FIRST_COUNTRY} onChoose={choose} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
