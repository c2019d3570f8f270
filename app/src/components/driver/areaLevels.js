import { t } from '@lingui/core/macro';

export const areaLevelName = (level) =>
  ({ region: t`Region`, province: t`Province`, municipality: t`Municipality` })[level];
