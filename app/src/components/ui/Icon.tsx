import type { Category } from '@cwm/core';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export const CATEGORY_ICONS: Record<Category, IconName> = {
  fight: 'sports-kabaddi',
  police: 'local-police',
  gathering: 'groups',
  weather: 'thunderstorm',
};

interface Props {
  readonly name: IconName;
  readonly color: string;
  readonly size?: number;
}

/** Decoration only: the words beside it carry the meaning. */
export function Icon({ name, color, size = 24 }: Props): ReactElement {
  return <MaterialIcons name={name} color={color} size={size} aria-hidden />;
}
