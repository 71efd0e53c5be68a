import type { Level } from '@cwm/core';
import { LEVEL_COLOURS, themed } from '../../theme/theme';

export interface ShapeStyle {
  /** With its own transparency. */
  readonly fill: string;
  readonly outline: string;
  readonly outlineWidth: number;
  /** Points drawn and points skipped; absent for a solid line. */
  readonly dash?: readonly [number, number];
}

function translucent(hexColour: string, opacity: number): string {
  const channels = [1, 3, 5].map((start) => parseInt(hexColour.slice(start, start + 2), 16));
  return `rgba(${channels.join(', ')}, ${opacity})`;
}

/** Dotted, dashed, solid: the levels still differ in greyscale. */
const LEVEL_OUTLINES: Record<Level, Pick<ShapeStyle, 'outlineWidth' | 'dash'>> = {
  1: { outlineWidth: 2.5, dash: [2.5, 4] },
  2: { outlineWidth: 3, dash: [12, 6] },
  3: { outlineWidth: 4 },
};

// No theme colour will do: each has a violet cast, and unloaded ground must look like nothing else.
const VEIL_GREY = '#808080';

/** How every shape is drawn, in terms that each map library can follow. */
export const useShapeStyles = themed((theme) => {
  const area = (level: Level): ShapeStyle => ({
    fill: translucent(LEVEL_COLOURS[level].fill, theme.dark ? 0.22 : 0.26),
    // The darker outlines sink into a dark map.
    outline: theme.dark ? LEVEL_COLOURS[level].fill : LEVEL_COLOURS[level].outline,
    ...LEVEL_OUTLINES[level],
  });
  const accented = (fillOpacity: number, outlineOpacity: number, outlineWidth: number): ShapeStyle => ({
    fill: translucent(theme.accent, fillOpacity),
    outline: translucent(theme.accent, outlineOpacity),
    outlineWidth,
  });
  const veil: ShapeStyle = { fill: translucent(VEIL_GREY, 0.55), outline: 'transparent', outlineWidth: 0 };
  return {
    areas: { 1: area(1), 2: area(2), 3: area(3) },
    halo: accented(0.14, 0.35, 1),
    cell: accented(0.16, 1, 3),
    veil,
  };
});
