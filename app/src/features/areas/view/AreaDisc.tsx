import type { WarningArea } from '@cwm/core';
import type { ReactElement } from 'react';
import { Disc } from '../../../components/ui/Disc';
import { CATEGORY_ICONS } from '../../../components/ui/Icon';
import { LEVEL_COLOURS } from '../../../theme/theme';

interface Props extends Pick<WarningArea, 'category' | 'level'> {
  readonly size?: number;
}

export function AreaDisc({ category, level, size }: Props): ReactElement {
  const { fill, onFill } = LEVEL_COLOURS[level];
  return <Disc icon={CATEGORY_ICONS[category]} fill={fill} color={onFill} size={size} />;
}
