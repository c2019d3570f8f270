import { t } from '@lingui/core/macro';
import { AREA_LEVELS } from '@private-driver/core/contracts';
import { useState } from 'react';
import { View } from 'react-native';
import { areaLevelName } from '../../../components/driver/areaLevels';
import { AreaPicker } from '../../../components/places/AreaPicker';
import { Button, IconButton } from '../../../components/ui/Button';
import { Failure } from '../../../components/ui/Callout';
import { IconTile } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useAddAreaMutation, useRemoveAreaMutation } from './profileApi';

const addLabel = (level) =>
  ({ region: t`Add a region`, province: t`Add a province`, municipality: t`Add a municipality` })[
    level
  ];

const removeLabel = ({ level, name }) =>
  ({
    region: t`Remove the region of ${name}`,
    province: t`Remove the province of ${name}`,
    municipality: t`Remove the municipality of ${name}`,
  })[level];

export function ServiceAreas({ areas }) {
  const [picking, setPicking] = useState(null);
  const [addArea] = useAddAreaMutation();
  const [removeArea] = useRemoveAreaMutation();
  // One at a time, since each reply is shown as the whole profile.
  const [{ saving, error }, setAttempt] = useState({});

  async function save(call) {
    setAttempt({ saving: true });
    setAttempt(await call);
  }
  const add = ({ level, code }) => save(addArea({ level, placeCode: code }));

  return (
    <View className="gap-3">
      {areas.length === 0 ? (
        <Text tone="muted">{t`Where do you work? You get the requests sent to these areas.`}</Text>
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
                <Text variant="small">{areaLevelName(area.level)}</Text>
              </View>
              <IconButton
                icon="close"
                tone="muted"
                label={removeLabel(area)}
                disabled={saving}
                onPress={() => save(removeArea(area.placeCode))}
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
            label={areaLevelName(level)}
            aria-label={addLabel(level)}
            disabled={saving}
            onPress={() => setPicking(level)}
          />
        ))}
      </View>
      {picking && <AreaPicker level={picking} onPick={add} onClose={() => setPicking(null)} />}
    </View>
  );
}
