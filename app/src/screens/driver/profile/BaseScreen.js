import { t } from '@lingui/core/macro';
import { shownName } from '@private-driver/core/places/names';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { DirectoryWait } from '../../../components/places/DirectoryWait';
import { useDirectory } from '../../../components/places/useDirectory';
import { Button } from '../../../components/ui/Button';
import { Failure } from '../../../components/ui/Callout';
import { Screen } from '../../../components/ui/Screen';
import { SearchList, SearchRow } from '../../../components/ui/SearchList';
import { EmptyState } from '../../../components/ui/States';
import { Text } from '../../../components/ui/Text';
import { useEditDriverMutation } from './profileApi';
import { WithOwnDriver } from './WithOwnDriver';

function Places({ text, disabled, onPick }) {
  const directory = useDirectory();
  if (!directory) return <DirectoryWait />;
  if (!text.trim()) return null;

  const places = directory.searchPlaces(text);
  if (places.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={t`No such place`}
        message={t`Try its Italian name, or only the first letters.`}
      />
    );
  }
  return places.map((place) => (
    <SearchRow
      key={place.id}
      icon="location-outline"
      name={directory.placeName(place)}
      ranges={directory.matchedRanges(directory.placeName(place), text)}
      detail={directory.placeContext(place)}
      disabled={disabled}
      onPress={() => onPick(place.id)}
    />
  ));
}

function BaseChoice({ baseName }) {
  const navigation = useNavigation();
  const [editDriver, { error, isLoading }] = useEditDriverMutation();
  const [text, setText] = useState('');

  async function save(basePlaceId) {
    const { data } = await editDriver({ basePlaceId });
    if (data && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen title={t`Your base`} scroll={false} footer={error && <Failure error={error} />}>
      <View className="gap-2 px-5 pb-3 pt-5">
        <Text tone="muted">
          {t`Where your vehicles start from. Requests show how far they are from it, and suggested prices count the empty run. Only you see it.`}
        </Text>
        {Boolean(baseName) && (
          <View className="flex-row items-center justify-between gap-3">
            <Text variant="strong" className="shrink">
              {shownName(baseName)}
            </Text>
            <Button
              compact
              variant="quiet"
              label={t`Remove`}
              disabled={isLoading}
              onPress={() => save(null)}
            />
          </View>
        )}
      </View>
      <SearchList
        label={t`Search for your base`}
        placeholder={t`Town, airport or station`}
        value={text}
        onChangeText={setText}
      >
        <Places text={text} disabled={isLoading} onPick={save} />
      </SearchList>
    </Screen>
  );
}

export function BaseScreen() {
  return (
    <WithOwnDriver title={t`Your base`}>
      {({ baseName }) => <BaseChoice baseName={baseName} />}
    </WithOwnDriver>
  );
}
