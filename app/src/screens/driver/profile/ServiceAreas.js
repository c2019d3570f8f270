import { AREA_LEVELS } from '@private-driver/core/contracts';
import { useState } from 'react';
import { View } from 'react-native';
import { AreaPicker } from '../../../components/places/AreaPicker';
import { Button, IconButton } from '../../../components/ui/Button';
import { Failure } from '../../../components/ui/Callout';
import { IconTile } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useSetAreasMutation } from './onboardingApi';

const LEVEL_NAMES = { region: 'Region', province: 'Province', municipality: 'Municipality' };

export function ServiceAreas({ areas }) {
  const [picking, setPicking] = useState(null);
  // Each save sends the whole list, so one must end before the next starts.
  const [setAreas, { error, isLoading: saving }] = useSetAreasMutation();
  const save = (list) => setAreas(list.map(({ level, placeCode }) => ({ level, placeCode })));
  const add = ({ level, code }) => save([...areas, { level, placeCode: code }]);

  return (
    <View className="gap-3">
      {areas.length === 0 ? (
        <Text tone="muted">Where do you work? You get the requests sent to these areas.</Text>
      ) : (
        <View>
          {areas.map((area) => (
            <View
              key={area.placeCode}
              className="flex-row items-center gap-3 border-b border-hairline py-2"
            >
              <IconTile name="map-outline" />
              <View className="flex-1">
                <Text variant="strong">{area.name}</Text>
                <Text variant="small">{LEVEL_NAMES[area.level]}</Text>
              </View>
              <IconButton
                icon="close"
                tone="muted"
                label={`Remove the ${area.level} of ${area.name}`}
                disabled={saving}
                onPress={() => save(areas.filter((other) => other !== area))}
              />
            </View>
          ))}
        </View>
      )}
      <Failure error={error} />
      <View className="flex-row flex-wrap gap-2">
        {AREA_LEVELS.map((level) => (
          <Button
            key={level}
            compact
            variant="neutral"
            className="grow"
            icon="add"
            label={LEVEL_NAMES[level]}
            aria-label={`Add a ${level}`}
            disabled={saving}
            onPress={() => setPicking(level)}
          />
        ))}
      </View>
      {picking && <AreaPicker level={picking} onPick={add} onClose={() => setPicking(null)} />}
    </View>
  );
}
