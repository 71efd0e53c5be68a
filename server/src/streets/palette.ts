type Rgb = readonly number[];

/** What each thing is drawn in. None is yellow, orange or red, because those mean warning levels. */
export const INKS = {
  ground: { day: '#e9e7ef', night: '#1a1920' },
  building: { day: '#dcd9e5', night: '#25232e' },
  street: { day: '#ffffff', night: '#504d60' },
  park: { day: '#c9e3cd', night: '#182d24' },
  water: { day: '#b1d0ea', night: '#13283e' },
  rail: { day: '#bcb8cb', night: '#454252' },
  name: { day: '#352f47', night: '#ebe6f7' },
  station: { day: '#1f539b', night: '#9fc4fa' },
} as const;

type Ink = keyof typeof INKS;

/** The shades that smooth an edge: so much of the first ink over the second. */
const EDGE_SHADES: readonly (readonly [Ink, Ink, number])[] = [
  ['street', 'ground', 1 / 2],
  ['street', 'park', 1 / 2],
  ['name', 'ground', 1 / 2],
  ['name', 'ground', 3 / 4],
  ['station', 'ground', 1 / 2],
];

const rgbOf = (hex: string): Rgb => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

function paletteFor(time: 'day' | 'night'): Rgb[] {
  const shades = EDGE_SHADES.map(([ink, base, part]) => {
    const under = rgbOf(INKS[base][time]);
    return rgbOf(INKS[ink][time]).map((value, at) =>
      Math.round(part * value + (1 - part) * (under[at] ?? 0)),
    );
  });
  return [...Object.values(INKS).map((ink) => rgbOf(ink[time])), ...shades];
}

/** Every street tile has the same colours, so that no seam shows. With 16 at most, a pixel takes four bits. */
export const PALETTE = { day: paletteFor('day'), night: paletteFor('night') };

export const indexOfInk = (ink: Ink): number => Object.keys(INKS).indexOf(ink);

/** The hatching repeats after this many pixels, which has to divide a street tile's side. */
export const HATCH_PIXELS = 32;

/** Ground outside the town is hatched, so that nobody takes it for open land or for streets still loading. */
export const hatchingAt = (x: number, y: number): number =>
  indexOfInk((x + y) % HATCH_PIXELS < 3 ? 'building' : 'ground');
