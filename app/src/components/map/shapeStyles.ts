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

const filled = (fill: string): ShapeStyle => ({ fill, outline: 'transparent', outlineWidth: 0 });
const line = (outline: string, outlineWidth: number): ShapeStyle => ({
  fill: 'transparent',
  outline,
  outlineWidth,
});

/** Dotted, dashed, solid: the levels still differ in greyscale. */
const LEVEL_OUTLINES: Record<Level, Pick<ShapeStyle, 'outlineWidth' | 'dash'>> = {
  1: { outlineWidth: 2.5, dash: [2.5, 4] },
  2: { outlineWidth: 3, dash: [12, 6] },
  3: { outlineWidth: 4 },
};
const DAY_OPACITY: Record<Level, number> = { 1: 0.28, 2: 0.3, 3: 0.4 };
const NIGHT_OPACITY: Record<Level, number> = { 1: 0.2, 2: 0.27, 3: 0.45 };
// The level's own red sinks into a dark map.
const NIGHT_RED_OUTLINE = '#FF4545';

// No theme colour will do: each has a violet cast, and unloaded ground must look like nothing else.
const VEIL_GREY = '#808080';

/** How every shape is drawn, in terms that each map library can follow. */
export const useShapeStyles = themed((theme) => {
  const level = (of: Level): Record<'zone' | 'distantZone' | 'edge', ShapeStyle> => {
    const { fill, outline: dayOutline } = LEVEL_COLOURS[of];
    const nightOutline = of === 3 ? NIGHT_RED_OUTLINE : fill;
    const outline = theme.dark ? nightOutline : dayOutline;
    return {
      zone: filled(translucent(fill, (theme.dark ? NIGHT_OPACITY : DAY_OPACITY)[of])),
      distantZone: filled(translucent(fill, 0.8)),
      edge: { fill: 'transparent', outline, ...LEVEL_OUTLINES[of] },
    };
  };
  const accented = (fillOpacity: number, outlineOpacity: number, outlineWidth: number): ShapeStyle => ({
    fill: translucent(theme.accent, fillOpacity),
    outline: translucent(theme.accent, outlineOpacity),
    outlineWidth,
  });
  return {
    levels: { 1: level(1), 2: level(2), 3: level(3) },
    veil: filled(translucent(VEIL_GREY, 0.55)),
    halo: accented(0.14, 0.35, 1),
    offeredCell: accented(0.08, 1, 2.25),
    cell: accented(0.45, 1, 5),
    markCasing: line(theme.card, 9),
    mark: line(theme.text, 4),
    wayOut: { fill: theme.accent, outline: theme.markerRing, outlineWidth: 2 },
    leader: line(theme.accent, 2.5),
    standingAt: { fill: theme.accent, outline: theme.markerRing, outlineWidth: 1.5 },
  };
});
