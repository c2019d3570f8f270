import { t } from '@lingui/core/macro';
import { areaLabel } from '../../../components/places/AreaPicker';

/** "Lazio", "Province of Roma", "Positano (SA)". */
export function areaTitle(area) {
  const { level, name } = area;
  return level === 'province' ? t`Province of ${name}` : areaLabel(area);
}

/** Whom choosing an area reaches. */
export const reachWords = ({ level, name }) =>
  ({
    region: t`Every driver who works in any part of this region`,
    province: t`Every driver who works in any town of this province`,
    municipality: t`Every driver whose area takes in ${name}`,
  })[level];

export const modeTitle = (target) =>
  ({
    region: t`Region`,
    province: t`Province`,
    municipality: t`Municipality`,
    favourites: t`Favourites`,
  })[target];

export const otherAreaLabel = (level) =>
  ({ region: t`Other region`, province: t`Other province`, municipality: t`Other municipality` })[
    level
  ];
