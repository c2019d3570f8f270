import { t } from '@lingui/core/macro';
import { perLanguage } from '@private-driver/core/language';
import { HOME_COUNTRY, phoneCountries } from '@private-driver/core/phone';
import { fold } from '@private-driver/core/places/search/normalise';
import { useState } from 'react';
import { SearchList, SearchRow } from '../ui/SearchList';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const names = perLanguage((tag) => new Intl.DisplayNames(tag, { type: 'region' }));

export const countryName = (country) => names().of(country);

const countriesByName = perLanguage((tag) =>
  phoneCountries()
    .map((entry) => ({ ...entry, name: countryName(entry.country) }))
    .sort((a, b) => a.name.localeCompare(b.name, tag)),
);

/** Picks the country of a phone number. `first` and Italy lead the list. */
export function CountrySheet({ first, onChoose, onClose }) {
  const [typed, setTyped] = useState('');
  const sought = fold(typed.trim());
  const leads = ({ country }) => country === first || country === HOME_COUNTRY;
  const found = countriesByName()
    .filter(({ country, name, prefix }) => fold(`${name} ${country} ${prefix}`).includes(sought))
    .sort((a, b) => leads(b) - leads(a));

  return (
    <Sheet tall title={t`Country code`} onClose={onClose}>
      <SearchList
        label={t`Search countries`}
        placeholder={t`Country or code`}
        value={typed}
        onChangeText={setTyped}
      >
        {found.map(({ country, name, prefix }) => (
          <SearchRow
            key={country}
            icon="call-outline"
            name={name}
            trailing={<Text tone="muted">{prefix}</Text>}
            onPress={() => onChoose(country)}
          />
        ))}
        {found.length === 0 && (
          <Text tone="muted" className="py-4">
            {t`No country matches. You can also type the number with its + code.`}
          </Text>
        )}
      </SearchList>
    </Sheet>
  );
}
