import { counted } from '@private-driver/core/trip';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AreaPicker } from '../../../components/places/AreaPicker';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Pill } from '../../../components/ui/Pills';
import { tripEdited } from './draftSlice';

const WIDER_LEVELS = { municipality: ['province', 'region'], province: ['region'], region: [] };

const codesOf = (areas) =>
  Object.fromEntries(Object.entries(areas).map(([level, { code }]) => [level, code]));

/** Under the chosen level: the area of the trip's other end in one tap, and a picker for the rest. */
export function AreaChoices({ trip, route, recipients: { modes, target, ends } }) {
  const dispatch = useDispatch();
  const [picking, setPicking] = useState(false);
  const choose = (codes) => dispatch(tripEdited({ areaCodes: { ...trip.areaCodes, ...codes } }));
  const shortcuts = ends
    .map((areas, index) => ({ areas, end: index || !route.from.region ? 'Arrival' : 'Departure' }))
    .filter(({ areas }, index) => !index || areas[target].code !== ends[0][target].code)
    .filter(({ areas }) => areas[target].code !== modes[target].area.code);

  // The areas around the picked one follow it, so that "wider" always means wider than this.
  const pick = (area) =>
    choose({
      [target]: area.code,
      ...Object.fromEntries(WIDER_LEVELS[target].map((level) => [level, area[level]])),
    });

  return (
    <View className="flex-row flex-wrap gap-x-2">
      {shortcuts.map(({ areas, end }) => (
        <Pill
          key={end}
          role="button"
          icon="location"
          label={`${end}: ${areas[target].name}`}
          onPress={() => choose(codesOf(areas))}
        />
      ))}
      <Pill
        role="button"
        icon="search"
        label={`Other ${target}`}
        onPress={() => setPicking(true)}
      />
      {picking && <AreaPicker level={target} onPick={pick} onClose={() => setPicking(false)} />}
    </View>
  );
}

/** When the chosen area has no driver: the smallest one around it that has. */
export function WiderArea({ recipients: { modes, target } }) {
  const dispatch = useDispatch();
  const { area, reach } = modes[target];
  if (reach?.drivers !== 0) return null;
  const level = WIDER_LEVELS[target].find((wider) => modes[wider].reach?.drivers > 0);
  const wider = modes[level];

  return (
    <Callout
      tone="accent"
      message={`No driver serves ${area.name} yet.${wider ? '' : ' Try another area.'}`}
    >
      {wider && (
        <Button
          compact
          variant="secondary"
          label={`Widen to ${level === 'province' ? 'the province of ' : ''}${wider.area.name}: ${counted(wider.reach.drivers, 'driver')}`}
          onPress={() => dispatch(tripEdited({ target: level }))}
        />
      )}
    </Callout>
  );
}
