import { plural, t } from '@lingui/core/macro';
import { LIMITS } from '@private-driver/core/limits';
import { useState } from 'react';
import { View } from 'react-native';
import { AreaPicker } from '../../../components/places/AreaPicker';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { Pill } from '../../../components/ui/Pills';
import { areaTitle } from './areaWords';
import { asMoreArea } from './useRecipients';

/** The areas that go with the chosen one: the arrival's in one tap, and any other from a picker. */
export function MoreAreas({ recipients: { chosen, withArrival }, onChange }) {
  const [picking, setPicking] = useState(false);
  const { moreAreas } = chosen;
  const keep = (areas) => onChange({ moreAreas: areas.map(asMoreArea) });
  const without = (area) => moreAreas.filter(({ code }) => code !== area.code);
  const add = (area) => keep([...without(area), area]);

  function row(area) {
    const added = moreAreas.includes(area);
    const count = !added && withArrival.reach?.drivers;
    const total =
      Number.isInteger(count) &&
      plural(count, { one: '# driver in all', other: '# drivers in all' });
    return (
      <ChoiceRow
        key={area.code}
        role="checkbox"
        title={
          area.code === withArrival.area?.code ? t`Add the arrival’s drivers` : t`Also send to`
        }
        detail={[areaTitle(area), total].filter(Boolean).join(' · ')}
        chosen={added}
        onPress={() => (added ? keep(without(area)) : add(area))}
      />
    );
  }

  return (
    <View className="gap-1.5">
      {[...moreAreas, ...(withArrival.recipients ? [withArrival.area] : [])].map(row)}
      {moreAreas.length < LIMITS.moreAreas && (
        <View className="flex-row">
          <Pill
            role="button"
            icon="add"
            label={t`Add another area`}
            onPress={() => setPicking(true)}
          />
        </View>
      )}
      {picking && (
        <AreaPicker level={chosen.area.level} onPick={add} onClose={() => setPicking(false)} />
      )}
    </View>
  );
}
