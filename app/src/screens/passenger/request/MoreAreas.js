import { plural, t } from '@lingui/core/macro';
import { LIMITS } from '@private-driver/core/limits';
import { useState } from 'react';
import { AreaPicker } from '../../../components/places/AreaPicker';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { Pill } from '../../../components/ui/Pills';
import { areaTitle } from './areaWords';
import { asMoreArea } from './useRecipients';

/** The change to a choice that puts `area` among its further areas, or takes it out. */
function withArea({ moreAreas }, area, included) {
  const others = moreAreas.filter(({ code }) => code !== area.code);
  return { moreAreas: (included ? [...others, area] : others).map(asMoreArea) };
}

/** The areas that go with the chosen one, and the arrival's to add in one tap. */
export function MoreAreas({ recipients: { chosen, withArrival }, onChange }) {
  const areas = [...chosen.moreAreas, ...(withArrival.recipients ? [withArrival.area] : [])];
  const count = withArrival.reach?.drivers;
  const total =
    count !== undefined && plural(count, { one: '# driver in all', other: '# drivers in all' });

  return areas.map((area) => {
    const added = chosen.moreAreas.includes(area);
    const isArrival = area.code === withArrival.area?.code;
    return (
      <ChoiceRow
        key={area.code}
        role="checkbox"
        title={isArrival ? t`Add the arrival’s drivers` : t`Also send to`}
        detail={[areaTitle(area), !added && total].filter(Boolean).join(' · ')}
        chosen={added}
        onPress={() => onChange(withArea(chosen, area, !added))}
      />
    );
  });
}

export function AddAreaPill({ recipients: { chosen }, onChange }) {
  const [picking, setPicking] = useState(false);
  if (chosen.moreAreas.length >= LIMITS.moreAreas) return null;
  return (
    <>
      <Pill role="button" icon="add" label={t`Add another area`} onPress={() => setPicking(true)} />
      {picking && (
        <AreaPicker
          level={chosen.area.level}
          onPick={(area) => onChange(withArea(chosen, area, true))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
