import type { CompassPoint } from '@cwm/core';
import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';

const ARROWS: Record<CompassPoint, IconName> = {
  n: 'north',
  ne: 'north-east',
  e: 'east',
  se: 'south-east',
  s: 'south',
  sw: 'south-west',
  w: 'west',
  nw: 'north-west',
};

interface Props {
  readonly direction: CompassPoint;
  readonly color: string;
  readonly size?: number;
}

/** Points as on the map, where north is up. */
export function DirectionArrow({ direction, ...icon }: Props): ReactElement {
  return <Icon name={ARROWS[direction]} {...icon} />;
}
