import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { AreaPicker } from '../../../components/places/AreaPicker';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Pill } from '../../../components/ui/Pills';
import { FieldNote } from '../../../components/ui/TextField';
import { otherAreaLabel } from './areaWords';

const WIDER_LEVELS = { municipality: ['province', 'region'], province: ['region'], region: [] };

export const codesOf = (areas) =>
  Object.fromEntries(Object.entries(areas).map(([level, { code }]) => [level, code]));

/** Under the chosen level: the area of the trip's other end in one tap, and a picker for the rest. */
export function AreaChoices({ choice, recipients: { chosen, ends }, onChange, children }) {
  const [picking, setPicking] = useState(false);
  const { level, code, name } = chosen.area;
  const choose = (codes) => onChange({ areaCodes: { ...choice.areaCodes, ...codes } });
  const others = ends.filter(({ areas }, index) => {
    const isRepeat = index > 0 && areas[level].code === ends[0].areas[level].code;
    return !isRepeat && areas[level].code !== code;
  });
  const isElsewhere = ends.every(({ areas }) => areas[level].code !== code);

  // The areas around the picked one follow it, so that "wider" always means wider than this.
  const pick = (area) =>
    choose({
      [level]: area.code,
      ...Object.fromEntries(WIDER_LEVELS[level].map((wider) => [wider, area[wider]])),
    });

  function shortcut({ isDeparture, areas }) {
    const area = areas[level].name;
    return (
      <Pill
        key={areas[level].code}
        role="button"
        icon="swap-horizontal"
        label={isDeparture ? t`Departure: ${area}` : t`Arrival: ${area}`}
        // The departure's areas are the default, and so follow a change of departure.
        onPress={() => (isDeparture ? onChange({ areaCodes: {} }) : choose(codesOf(areas)))}
      />
    );
  }

  return (
    <>
      <FieldNote hint={isElsewhere && t`The trip neither starts nor ends in ${name}.`} />
      <View className="flex-row flex-wrap gap-x-2">
        {others.map(shortcut)}
        <Pill
          role="button"
          icon="search"
          label={otherAreaLabel(level)}
          onPress={() => setPicking(true)}
        />
        {children}
      </View>
      {picking && <AreaPicker level={level} onPick={pick} onClose={() => setPicking(false)} />}
    </>
  );
}

/** When the chosen area has no driver: the smallest one around it that has. */
export function WiderArea({ recipients: { modes, chosen }, onChange }) {
  if (chosen.reach?.drivers !== 0) return null;
  const level = WIDER_LEVELS[chosen.area.level].find((wider) => modes[wider].reach?.drivers > 0);
  const { name } = chosen.area;
  if (!level) {
    return <Callout tone="accent" message={t`No driver serves ${name} yet. Try another area.`} />;
  }

  const area = modes[level].area.name;
  const count = modes[level].reach.drivers;
  const drivers = plural(count, { one: '# driver', other: '# drivers' });
  return (
    <Callout tone="accent" message={t`No driver serves ${name} yet.`}>
      <Button
        compact
        variant="secondary"
        label={
          level === 'province'
            ? t`Widen to the province of ${area}: ${drivers}`
            : t`Widen to ${area}: ${drivers}`
        }
        onPress={() => onChange({ target: level })}
      />
    </Callout>
  );
}
