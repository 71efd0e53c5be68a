import type { WarningArea } from '@cwm/core';
import type { ReactElement } from 'react';
import { Disc } from '../../../components/ui/Disc';
import { CATEGORY_ICONS } from '../../../components/ui/Icon';
import { LEVEL_COLOURS } from '../../../theme/theme';

export function AreaDisc({
  area,
  size,
}: {
  readonly area: WarningArea;
  readonly size?: number;
}): ReactElement {
  const { fill, onFill } = LEVEL_COLOURS[area.level];
  return <Disc icon={CATEGORY_ICONS[area.category]} fill={fill} color={onFill} size={size} />;
}
