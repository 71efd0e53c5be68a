const METRES_IN = { m: 1, km: 1000, ft: 0.3048, mi: 1609.344 } as const;

export interface Scale {
  readonly count: number;
  readonly unit: keyof typeof METRES_IN;
  readonly points: number;
}

/** The longest round distance that is drawn within `maxPoints`. */
export function scaleFor(metresPerPoint: number, maxPoints: number, usesFeet: boolean): Scale {
  const [small, large] = usesFeet ? (['ft', 'mi'] as const) : (['m', 'km'] as const);
  const mostM = metresPerPoint * maxPoints;
  const unit = mostM >= METRES_IN[large] ? large : small;
  const most = mostM / METRES_IN[unit];
  const magnitude = 10 ** Math.floor(Math.log10(most));
  const count = magnitude * ([5, 2].find((step) => step * magnitude <= most) ?? 1);
  return { count, unit, points: (count * METRES_IN[unit]) / metresPerPoint };
}
